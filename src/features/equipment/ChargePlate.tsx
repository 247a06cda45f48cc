import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import type { OutdoorGroup } from '@/domain/equipmentSet';
import { pipeLengthField } from '@/domain/refrigerant';
import type { ChargeReport } from '@/domain/sizingText';
import { formatForField } from '@/i18n/format';
import { Button } from '@/ui/Button';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { NumberField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { text } from './text';

const schema = z.object({ lengths: z.array(pipeLengthField) });

interface Props {
  group: OutdoorGroup;
  report: ChargeReport;
  onChange: (group: OutdoorGroup) => Promise<void>;
  onFigures: () => void;
}

export function ChargePlate({ group, report, onChange, onFigures }: Props): ReactElement {
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Plate flush>
        <Row title={text.pipes} subtitle={report.summary} onPress={() => setOpen(true)} />
      </Plate>
      {report.warnings.map((warning, index) => (
        <Notice key={index} tone="warn" text={warning} />
      ))}
      {open && (
        <Form
          schema={schema}
          initialValues={{
            lengths: group.indoor.map(({ pipeLengthM = null }) =>
              formatForField(pipeLengthM, language),
            ),
          }}
          onSubmit={({ lengths }) =>
            onChange({
              ...group,
              indoor: group.indoor.map((slot, index) => ({ ...slot, pipeLengthM: lengths[index] })),
            }).then(close)
          }
        >
          <Sheet title={text.pipes} onClose={close} footer={<SubmitButton />}>
            {group.indoor.map((_, index) => (
              <NumberField
                key={index}
                name={`lengths.${index}`}
                label={text.slot(index + 1)}
                unit="m"
              />
            ))}
            <Button
              label={text.chargeFigures}
              variant="quiet"
              onPress={() => [close(), onFigures()]}
            />
          </Sheet>
        </Form>
      )}
    </>
  );
}
