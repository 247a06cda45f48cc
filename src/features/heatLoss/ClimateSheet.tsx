import type { ReactElement } from 'react';
import { siteSchema, SITUATIONS, winterField } from '@/domain/climate';
import { measured, named } from '@/domain/sizingText';
import { projectText } from '@/features/projects/ProjectFields';
import { formatForField } from '@/i18n/format';
import { dotted, type Message } from '@/i18n/message';
import { saveClimate, type Study } from '@/services/rooms/rooms';
import { ChoiceField } from '@/ui/form/choiceFields';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { NumberField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';

const schema = siteSchema.extend({ outdoorTempC: winterField });

const text = {
  title: { en: 'Climate', fr: 'Climat' },
  altitude: { en: 'Altitude', fr: 'Altitude' },
  situation: { en: 'Situation', fr: 'Situation' },
  inland: { en: 'Inland', fr: 'Dans les terres' },
  coast: { en: 'Under 25 km from the sea', fr: 'À moins de 25 km de la mer' },
  island: { en: 'Island', fr: 'Île' },
  summer: { en: 'Summer temperature', fr: 'Température d’été' },
  summerHint: {
    en: 'Left empty, a usual value for the climate zone.',
    fr: 'Si vide, une valeur usuelle de la zone climatique.',
  },
  unknown: { en: 'Enter the outdoor temperature', fr: 'Saisissez la température de base' },
  noTable: {
    en: 'The tables have none for this postcode and altitude.',
    fr: 'Les tables n’en donnent pas pour ce code postal et cette altitude.',
  },
  typed: { en: 'Winter typed by you', fr: 'Hiver saisi par vous' },
};

/** The design temperatures, and where they come from. */
export function describeClimate({ winterC, summerC, typedWinterC, climate, site }: Study): {
  title: Message;
  subtitle: Message;
} {
  if (winterC === null) return { title: text.unknown, subtitle: text.noTable };
  return {
    title: dotted(
      named('Winter', 'Hiver', measured(winterC, '°C', 1)),
      summerC !== null && named('summer', 'été', measured(summerC, '°C', 1)),
    ),
    subtitle: dotted(
      climate.departement,
      climate.zone,
      measured(site.altitudeM, 'm'),
      typedWinterC === null ? 'NF P52-612/CN' : text.typed,
    ),
  };
}

export function ClimateSheet({
  projectId,
  study: { site, typedWinterC },
  onClose,
}: {
  projectId: string;
  study: Study;
  onClose: () => void;
}): ReactElement {
  const ctx = useServices();
  const language = useLanguage();
  return (
    <Form
      schema={schema}
      initialValues={{
        situation: site.situation,
        altitudeM: String(site.altitudeM),
        summerTempC: formatForField(site.summerTempC, language),
        outdoorTempC: formatForField(typedWinterC, language),
      }}
      onSubmit={({ outdoorTempC, ...changed }) =>
        saveClimate(ctx, projectId, changed, outdoorTempC).then(onClose)
      }
    >
      <Sheet title={text.title} onClose={onClose} footer={<SubmitButton />}>
        <NumberField name="altitudeM" label={text.altitude} unit="m" />
        <ChoiceField
          name="situation"
          label={text.situation}
          options={SITUATIONS.map((value) => ({ value, label: text[value] }))}
        />
        <NumberField
          name="outdoorTempC"
          label={projectText.outdoor}
          hint={projectText.outdoorHint}
          unit="°C"
          signed
        />
        <NumberField name="summerTempC" label={text.summer} hint={text.summerHint} unit="°C" />
      </Sheet>
    </Form>
  );
}
