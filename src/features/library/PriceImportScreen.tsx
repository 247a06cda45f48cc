import { useFormikContext } from 'formik';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { optional, percentField } from '@/domain/fields';
import {
  isComplete,
  layoutOf,
  preselect,
  type PriceLayout,
  type PriceSheet,
} from '@/domain/priceList';
import type { Message } from '@/i18n/message';
import {
  importPrices,
  openPriceList,
  previewPrices,
  type PricePreview,
} from '@/services/library/priceImport';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { NumberField } from '@/ui/form/TextField';
import { Gauge } from '@/ui/Gauge';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';
import { Select } from '@/ui/Select';
import { useServices } from '@/ui/services';
import { PricePreviewPlate } from './PricePreviewPlate';
import { libraryText } from './text';

const schema = z.object({ discountPct: optional(percentField, '0') });

const text = {
  hint: {
    en: 'CSV or XLSX, FAB-DIS included. A model’s price replaces its indicative cost; other rows join your library.',
    fr: 'CSV ou XLSX, FAB-DIS compris. Le prix d’un modèle remplace son coût indicatif ; les autres lignes rejoignent votre bibliothèque.',
  },
  choose: { en: 'Choose a file', fr: 'Choisir un fichier' },
  columns: { en: 'Columns', fr: 'Colonnes' },
  sheet: { en: 'Sheet', fr: 'Feuille' },
  price: { en: 'Price before tax', fr: 'Prix HT' },
  none: { en: 'None', fr: 'Aucune' },
  pick: {
    en: 'Pick the columns that hold the reference and the price before tax.',
    fr: 'Choisissez les colonnes de la référence et du prix HT.',
  },
  discount: { en: 'Supplier’s discount', fr: 'Remise du fournisseur' },
  import: { en: 'Import', fr: 'Importer' },
  done: (count: number): Message => ({
    en: `Prices imported: ${count}`,
    fr: `Prix importés : ${count}`,
  }),
};

interface OpenFile {
  name: string;
  sheets: PriceSheet[];
  layout: PriceLayout;
  preview: PricePreview | null;
}

function Columns({
  file: { sheets, layout },
  onChange,
}: {
  file: OpenFile;
  onChange: (layout: PriceLayout) => unknown;
}): ReactElement {
  const rows = sheets[layout.sheet]?.rows ?? [];
  const titles = rows[layout.headerRow] ?? rows.find((row) => row.length > 1) ?? [];
  const options = [
    { value: '-1', label: text.none },
    ...titles.map((title, index) => ({
      value: String(index),
      label: `${index + 1}. ${String(title).slice(0, 60)}`,
    })),
  ];
  const labels = { reference: libraryText.reference, price: text.price, label: libraryText.label };
  return (
    <Plate title={text.columns}>
      {sheets.length > 1 && (
        <Select
          label={text.sheet}
          value={String(layout.sheet)}
          options={sheets.map(({ name }, index) => ({ value: String(index), label: name }))}
          onChange={(index) => onChange(sheets.map(layoutOf)[Number(index)] ?? layout)}
        />
      )}
      {(['reference', 'price', 'label'] as const).map((column) => (
        <Select
          key={column}
          label={labels[column]}
          options={options}
          value={String(layout[column])}
          onChange={(index) => onChange({ ...layout, [column]: Number(index) })}
        />
      ))}
      <NumberField name="discountPct" label={text.discount} unit="%" />
    </Plate>
  );
}

function LivePreview({ preview }: { preview: PricePreview }): ReactElement {
  return (
    <PricePreviewPlate
      preview={preview}
      discountPct={schema.safeParse(useFormikContext().values).data?.discountPct ?? '0'}
    />
  );
}

export function PriceImportScreen(): ReactElement {
  const ctx = useServices();
  const [file, setFile] = useState<OpenFile | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [imported, setImported] = useState<number | null>(null);
  const count = file?.preview ? file.preview.matched.length + file.preview.others.length : 0;

  async function show(name: string, sheets: PriceSheet[], layout: PriceLayout): Promise<void> {
    const sheet = sheets[layout.sheet];
    setFile({
      name,
      sheets,
      layout,
      preview: sheet && isComplete(layout) ? await previewPrices(ctx, sheet, layout) : null,
    });
  }

  async function choose(): Promise<void> {
    const picked = await ctx.filePicker.pick();
    if (!picked) return;
    const sheets = await openPriceList(picked);
    setImported(null);
    await show(picked.name, sheets, preselect(sheets));
  }

  async function store({ discountPct }: z.output<typeof schema>): Promise<void> {
    if (!file?.preview) return;
    await importPrices(ctx, file.preview, discountPct, setProgress).finally(() =>
      setProgress(null),
    );
    setImported(count);
    setFile(null);
  }

  return (
    <Form schema={schema} initialValues={{ discountPct: '' }} onSubmit={store}>
      <Screen
        title={libraryText.myPrices}
        subtitle={file?.name}
        footer={
          <>
            {progress !== null && <Gauge label={text.import} value={progress * 100} max={100} />}
            {progress === null && (
              <Button
                label={text.choose}
                variant={file ? 'secondary' : 'primary'}
                onPress={choose}
              />
            )}
            {file && <SubmitButton label={text.import} disabled={count === 0} />}
          </>
        }
      >
        {imported !== null && <Notice tone="good" title={text.done(imported)} />}
        {!file && (
          <EmptyState icon={FileSpreadsheet} title={libraryText.importHint} hint={text.hint} />
        )}
        {file && (
          <Columns file={file} onChange={(layout) => show(file.name, file.sheets, layout)} />
        )}
        {file &&
          (file.preview ? (
            <LivePreview preview={file.preview} />
          ) : (
            <Notice tone="warn" text={text.pick} />
          ))}
      </Screen>
    </Form>
  );
}
