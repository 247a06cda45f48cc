import Hash from 'lucide-react-native/icons/hash';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { numberField } from '@/domain/fields';
import { getSeries, setStartingNumber } from '@/services/numbering';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { NumberField } from '@/ui/form/TextField';
import { Row } from '@/ui/Row';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { useQuery } from '@/ui/useQuery';

const schema = z.object({ next: numberField({ decimals: 0, min: 1, max: 9999 }) });

const text = {
  D: { en: 'Next quote', fr: 'Prochain devis' },
  F: { en: 'Next invoice', fr: 'Prochaine facture' },
  next: { en: 'Starting number', fr: 'Numéro de départ' },
  hint: {
    en: 'To carry on from your current numbers. It is fixed by the first document.',
    fr: 'Pour continuer votre numérotation actuelle. Il est figé au premier document.',
  },
  begun: { en: 'Series under way', fr: 'Série en cours' },
};

export function SeriesRow({ series }: { series: 'D' | 'F' }): ReactElement | null {
  const ctx = useServices();
  const [open, setOpen] = useState(false);
  const state = useQuery(getSeries, series).data;
  const close = (): void => setOpen(false);
  if (!state) return null;
  return (
    <>
      <Row
        icon={Hash}
        title={text[series]}
        subtitle={state.begun ? text.begun : undefined}
        value={state.number}
        onPress={state.begun ? undefined : () => setOpen(true)}
      />
      {open && (
        <Form
          schema={schema}
          initialValues={{ next: String(state.next) }}
          onSubmit={({ next }) => setStartingNumber(ctx, series, next).then(close)}
        >
          <Sheet title={text[series]} onClose={close} footer={<SubmitButton />}>
            <NumberField name="next" label={text.next} hint={text.hint} autoFocus />
          </Sheet>
        </Form>
      )}
    </>
  );
}
