import type { ReactElement } from 'react';
import { NumberField, TextField } from '@/ui/form/TextField';

export const projectText = {
  title: { en: 'Project title', fr: 'Intitulé du chantier' },
  outdoor: { en: 'Outdoor temperature', fr: 'Température extérieure de base' },
  outdoorHint: {
    en: 'Left empty, it follows the postcode and the altitude.',
    fr: 'Si vide, elle suit le code postal et l’altitude.',
  },
  site: { en: 'Site', fr: 'Lieu des travaux' },
};

export function ProjectFields({ prefix = '' }: { prefix?: string }): ReactElement {
  return (
    <>
      <TextField name={`${prefix}title`} label={projectText.title} selectTextOnFocus />
      <NumberField
        name={`${prefix}outdoorTempC`}
        label={projectText.outdoor}
        hint={projectText.outdoorHint}
        unit="°C"
        signed
      />
    </>
  );
}
