import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import Heading from 'lucide-react-native/icons/heading';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Package from 'lucide-react-native/icons/package';
import Type from 'lucide-react-native/icons/type';
import Wrench from 'lucide-react-native/icons/wrench';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Parties } from '@/domain/freeze';
import { itemLine, kitLines } from '@/domain/library';
import { modelLine } from '@/domain/modelLine';
import { ZERO } from '@/domain/money';
import { startingRate } from '@/domain/quoteEditing';
import {
  isPriced,
  sectionTotals,
  type OfferedLine,
  type PricedLine,
  type QuoteLine,
} from '@/domain/quoteLine';
import { depositTotals, lineHt } from '@/domain/totals';
import { RATES } from '@/domain/vat';
import { ModelPicker } from '@/features/catalogue/ModelPicker';
import { LineList, LineRow } from '@/features/documents/LineList';
import { AmountLine, TotalsPlate, totalsText } from '@/features/documents/TotalsPlate';
import { LibraryList } from '@/features/library/LibraryList';
import { libraryText } from '@/features/library/text';
import { common } from '@/i18n/common';
import type { Message } from '@/i18n/message';
import { Button, type IconAction } from '@/ui/Button';
import { Cells } from '@/ui/Cells';
import { EmptyState } from '@/ui/EmptyState';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { useActionMenu, type MenuItem } from '@/ui/useActionMenu';
import { NotSaved } from '@/ui/useDraft';
import { ConditionsSheet, conditionsTitle } from './ConditionsSheet';
import { KitOffer, useKitOffer, type KitUses } from './KitOffer';
import { LineSheet } from './LineSheet';
import { MarginPlate } from './MarginPlate';
import { MissingMentions } from './MissingMentions';
import { MovableLine } from './MovableLine';
import type { QuoteDraft } from './QuoteDraft';
import { TermsSheet } from './TermsSheet';
import { text } from './text';
import { describeRates, VatSheet, vatTitle } from './VatSheet';
import { WordsSheet } from './WordsSheet';

const FREE: OfferedLine = {
  kind: 'free',
  label: '',
  qty: '1',
  unit: 'u',
  unitHt: ZERO,
  modelId: null,
  costHt: null,
  indicative: false,
};
const LABOUR: OfferedLine = {
  ...FREE,
  kind: 'labour',
  label: 'Pose et mise en service',
  unit: 'forfait',
};

type Open =
  'terms' | 'conditions' | 'vat' | 'catalogue' | 'library' | { line: QuoteLine; isNew: boolean };

interface Props extends Omit<Parties, 'project'> {
  id: string;
  isQuote: boolean;
  draft: QuoteDraft;
  title: Message;
  summary: (editTerms: () => void) => ReactNode;
  actions?: IconAction[];
  menuItems: (MenuItem | false)[];
  buttons: ReactNode;
  children?: ReactNode;
}

const Editor = observer(function Editor(props: Props & { kitUses: KitUses }): ReactElement {
  const { id, isQuote, draft, company, customer, kitUses, actions = [] } = props;
  const ctx = useServices();
  const { toast } = useOverlays();
  const [open, setOpen] = useState<Open | null>(null);
  const [reordering, setReordering] = useState(false);
  const { content, totals } = draft;
  const { lines, vatTreatment } = content;
  const { markupPct } = company;
  const { action, menu } = useActionMenu([
    lines.length > 1 && {
      label: text.reorder,
      icon: ArrowUpDown,
      onPress: () => setReordering(true),
    },
    ...props.menuItems,
  ]);
  const subtotals = sectionTotals(lines, lineHt);
  const asksVat =
    vatTreatment === 'mainland' ||
    vatTreatment === 'reverseCharge' ||
    (vatTreatment === 'overseas' && customer.type === 'company');
  const close = (): void => setOpen(null);
  const start = (line: QuoteLine): void => setOpen({ line, isNew: true });

  function newLine(offered: OfferedLine): PricedLine {
    return {
      ...offered,
      id: ctx.hashing.uuid(),
      sourceId: null,
      discountPct: '0',
      vatRate: startingRate(offered.kind, content, company),
    };
  }

  function addLines(offered: readonly OfferedLine[]): void {
    for (const line of offered) draft.add(newLine(line));
    close();
  }

  function lineSheet({ line, isNew }: Exclude<Open, string>): ReactElement {
    const edit = {
      newLineKey: isNew ? `line:${id}:${line.kind}` : undefined,
      onChange: isNew ? draft.add : draft.replace,
      onClose: close,
      onRemove() {
        const edited = lines.find((each) => each.id === line.id) ?? line;
        const index = draft.remove(line.id);
        close();
        toast({ text: text.removed, undo: () => draft.add(edited, index) });
      },
    };
    return isPriced(line) ? (
      <LineSheet {...edit} line={line} rates={RATES[vatTreatment].allowed} />
    ) : (
      <WordsSheet {...edit} line={line} />
    );
  }

  return (
    <Screen
      title={props.title}
      subtitle={customer.name}
      scroll={false}
      actions={[...actions, action]}
      footer={
        <>
          <NotSaved draft={draft} />
          <AmountLine variant="title" label={totalsText.ttc} amount={totals.totalTtc} />
          {reordering ? (
            <Button label={common.done} variant="primary" onPress={() => setReordering(false)} />
          ) : (
            props.buttons
          )}
        </>
      }
    >
      <LineList
        lines={lines}
        extraData={`${reordering} ${[...subtotals.values()].join()}`}
        header={
          <>
            {props.summary(() => setOpen('terms'))}
            <MissingMentions
              company={company}
              customer={customer}
              content={content}
              onConditions={isQuote ? () => setOpen('conditions') : undefined}
            />
            <KitOffer uses={kitUses} markupPct={markupPct} onAdd={addLines} />
          </>
        }
        empty={<EmptyState icon={ListPlus} title={text.noLines} hint={text.noLinesHint} />}
        renderLine={(line) =>
          reordering ? (
            <MovableLine line={line} draft={draft} />
          ) : (
            <LineRow
              line={line}
              subtotal={subtotals.get(line.id)}
              onPress={() => setOpen({ line, isNew: false })}
            />
          )
        }
        footer={
          <>
            <Plate title={text.addLine} flush>
              <Cells
                columns={3}
                cells={[
                  { label: text.catalogue, icon: BookOpen, onPress: () => setOpen('catalogue') },
                  { label: libraryText.title, icon: Package, onPress: () => setOpen('library') },
                  { label: text.labour, icon: Wrench, onPress: () => start(newLine(LABOUR)) },
                  { label: text.free, icon: ListPlus, onPress: () => start(newLine(FREE)) },
                  {
                    label: text.section,
                    icon: Heading,
                    onPress: () => start({ id: ctx.hashing.uuid(), kind: 'section', label: '' }),
                  },
                  {
                    label: text.text,
                    icon: Type,
                    onPress: () => start({ id: ctx.hashing.uuid(), kind: 'text', label: '' }),
                  },
                ]}
              />
            </Plate>
            <Plate flush>
              {asksVat && (
                <Row
                  title={vatTitle}
                  subtitle={vatTreatment === 'mainland' ? describeRates(content.job) : undefined}
                  onPress={() => setOpen('vat')}
                />
              )}
              <Row title={conditionsTitle} onPress={() => setOpen('conditions')} />
            </Plate>
            <TotalsPlate
              {...content}
              totals={totals}
              deposit={content.deposit && depositTotals(totals, content.deposit)}
            />
            <MarginPlate lines={lines.filter(isPriced)} discountHt={content.discountHt} />
            {props.children}
          </>
        }
      />
      {menu}
      {open === 'terms' && <TermsSheet draft={draft} isQuote={isQuote} onClose={close} />}
      {open === 'conditions' && <ConditionsSheet draft={draft} isQuote={isQuote} onClose={close} />}
      {open === 'vat' && (
        <VatSheet draft={draft} company={company} customer={customer} onClose={close} />
      )}
      {open === 'catalogue' && (
        <ModelPicker onClose={close} onPick={(model) => addLines([modelLine(model)])} />
      )}
      {open === 'library' && (
        <Sheet title={libraryText.title} scroll={false} onClose={close}>
          <LibraryList
            onItem={(item) => addLines([itemLine(item, markupPct)])}
            onKit={(kit) => addLines(kitLines([{ kit, count: '1' }], markupPct))}
          />
        </Sheet>
      )}
      {open !== null && typeof open === 'object' && lineSheet(open)}
    </Screen>
  );
});

/** The lines and conditions of a quote, or of an invoice being typed. */
export const ContentEditor = observer(function ContentEditor(props: Props): ReactElement | null {
  const kitUses = useKitOffer(props.draft.content.lines.filter(isPriced));
  // The offer stands above the lines, and would move them if it came later.
  return kitUses ? <Editor {...props} kitUses={kitUses} /> : null;
});
