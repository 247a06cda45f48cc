import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Package from 'lucide-react-native/icons/package';
import PenLine from 'lucide-react-native/icons/pen-line';
import Send from 'lucide-react-native/icons/send';
import Wrench from 'lucide-react-native/icons/wrench';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { documentTitle } from '@/domain/frozenDocument';
import { itemLine, kitLines } from '@/domain/library';
import { modelLine } from '@/domain/modelLine';
import { ZERO } from '@/domain/money';
import { startingRate } from '@/domain/quoteEditing';
import { isPriced, type OfferedLine, type PricedLine } from '@/domain/quoteLine';
import { RATES } from '@/domain/vat';
import { ModelPicker } from '@/features/catalogue/ModelPicker';
import { LineList, LineRow } from '@/features/documents/LineList';
import { AmountLine, TotalsPlate, totalsText } from '@/features/documents/TotalsPlate';
import { LibraryList } from '@/features/library/LibraryList';
import { libraryText } from '@/features/library/text';
import { common } from '@/i18n/common';
import type { QuoteFile } from '@/services/quotes/quoteFile';
import { Button } from '@/ui/Button';
import { Cells } from '@/ui/Cells';
import { EmptyState } from '@/ui/EmptyState';
import { describeFailure } from '@/ui/failure';
import { Inline } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { useActionMenu } from '@/ui/useActionMenu';
import { KitOffer } from './KitOffer';
import { LineSheet } from './LineSheet';
import { MarginPlate } from './MarginPlate';
import { MovableLine } from './MovableLine';
import { QuoteSummary, SentCopies } from './QuoteSummary';
import { TermsSheet } from './TermsSheet';
import { text } from './text';
import { useQuoteActions } from './useQuoteActions';
import { useQuoteDraft } from './useQuoteDraft';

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
  | { sheet: 'terms' | 'catalogue' | 'library' }
  | { sheet: 'line'; line: PricedLine; isNew: boolean };

export const QuoteEditor = observer(function QuoteEditor({
  quote,
  company,
  customerName,
}: QuoteFile): ReactElement {
  const ctx = useServices();
  const { toast } = useOverlays();
  const draft = useQuoteDraft(quote);
  const [open, setOpen] = useState<Open | null>(null);
  const [reordering, setReordering] = useState(false);
  const { preview, send, sign, menuItems } = useQuoteActions(quote, draft.flush);
  const { content, totals } = draft;
  const { action, menu } = useActionMenu([
    content.lines.length > 1 && {
      label: text.reorder,
      icon: ArrowUpDown,
      onPress: () => setReordering(true),
    },
    ...menuItems,
  ]);
  const priced = content.lines.filter(isPriced);
  const { markupPct } = company;
  const close = (): void => setOpen(null);

  function newLine(offered: OfferedLine): PricedLine {
    return {
      ...offered,
      id: ctx.hashing.uuid(),
      sourceId: null,
      discountPct: '0',
      vatRate: startingRate(offered.kind, content.vatTreatment, company),
    };
  }

  function addLines(offered: readonly OfferedLine[]): void {
    for (const line of offered) draft.add(newLine(line));
    close();
  }

  function remove(id: string): void {
    const line = content.lines.find((each) => each.id === id);
    const index = draft.remove(id);
    close();
    toast({ text: text.removed, undo: () => line && draft.add(line, index) });
  }

  return (
    <Screen
      title={documentTitle({ kind: 'quote', number: quote.number })}
      subtitle={customerName}
      scroll={false}
      actions={[preview, action]}
      footer={
        <>
          {draft.failure !== null && (
            <Notice tone="bad" title={text.notSaved} text={describeFailure(draft.failure)}>
              <Button label={common.retry} onPress={draft.flush} />
            </Notice>
          )}
          <AmountLine variant="title" label={totalsText.ttc} amount={totals.totalTtc} />
          {reordering ? (
            <Button label={common.done} variant="primary" onPress={() => setReordering(false)} />
          ) : (
            <Inline>
              <Button fill label={text.send} icon={Send} onPress={send} />
              <Button fill label={text.sign} icon={PenLine} variant="primary" onPress={sign} />
            </Inline>
          )}
        </>
      }
    >
      <LineList
        lines={content.lines}
        extraData={reordering}
        header={
          <>
            <QuoteSummary
              quote={{ ...quote, content }}
              onEdit={() => setOpen({ sheet: 'terms' })}
            />
            <KitOffer lines={priced} markupPct={markupPct} onAdd={addLines} />
          </>
        }
        empty={<EmptyState icon={ListPlus} title={text.noLines} hint={text.noLinesHint} />}
        renderLine={(line) =>
          reordering ? (
            <MovableLine line={line} draft={draft} />
          ) : (
            <LineRow
              line={line}
              onPress={() => isPriced(line) && setOpen({ sheet: 'line', line, isNew: false })}
            />
          )
        }
        footer={
          <>
            <Plate title={text.addLine} flush>
              <Cells
                columns={2}
                cells={[
                  {
                    label: text.catalogue,
                    icon: BookOpen,
                    onPress: () => setOpen({ sheet: 'catalogue' }),
                  },
                  {
                    label: libraryText.title,
                    icon: Package,
                    onPress: () => setOpen({ sheet: 'library' }),
                  },
                  {
                    label: text.labour,
                    icon: Wrench,
                    onPress: () => setOpen({ sheet: 'line', line: newLine(LABOUR), isNew: true }),
                  },
                  {
                    label: text.free,
                    icon: ListPlus,
                    onPress: () => setOpen({ sheet: 'line', line: newLine(FREE), isNew: true }),
                  },
                ]}
              />
            </Plate>
            <TotalsPlate totals={totals} />
            <MarginPlate lines={priced} />
            <SentCopies quoteId={quote.id} />
          </>
        }
      />
      {menu}
      {open?.sheet === 'terms' && <TermsSheet draft={draft} onClose={close} />}
      {open?.sheet === 'catalogue' && (
        <ModelPicker onClose={close} onPick={(model) => addLines([modelLine(model)])} />
      )}
      {open?.sheet === 'library' && (
        <Sheet title={libraryText.title} scroll={false} onClose={close}>
          <LibraryList
            onItem={(item) => addLines([itemLine(item, markupPct)])}
            onKit={(kit) => addLines(kitLines([{ kit, count: '1' }], markupPct))}
          />
        </Sheet>
      )}
      {open?.sheet === 'line' && (
        <LineSheet
          line={open.line}
          rates={RATES[content.vatTreatment].allowed}
          newLineKey={open.isNew ? `line:${quote.id}:${open.line.kind}` : undefined}
          onChange={open.isNew ? draft.add : draft.replace}
          onRemove={() => remove(open.line.id)}
          onClose={close}
        />
      )}
    </Screen>
  );
});
