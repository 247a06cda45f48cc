import type { SectionResult } from '@/domain/ducts/analysis';
import { measured } from '@/domain/sizingText';
import { dotted, type Message } from '@/i18n/message';

export const text = {
  tab: { en: 'Ducting', fr: 'Gaines' },
  network: { en: 'Duct network', fr: 'Réseau de gaines' },
  drawing: { en: 'Drawing', fr: 'Tracé' },
  unit: { en: 'Unit and fixed losses', fr: 'Unité et pertes fixes' },
  critical: { en: 'Critical path', fr: 'Chemin critique' },
  airflow: { en: 'Airflow', fr: 'Débit' },
  length: { en: 'Length', fr: 'Longueur' },
  damper: { en: 'Damper', fr: 'Registre' },
  validated: { en: 'Validated', fr: 'Validé' },
  toValidate: { en: 'To validate', fr: 'À valider' },
  addToQuote: { en: 'Add to quote', fr: 'Ajouter au devis' },
  plan: { en: 'Plan', fr: 'Fond de plan' },
  scale: { en: 'Set the scale', fr: 'Régler l’échelle' },
};

export function describePressure(totalPa: number, availablePa: number | null): Message {
  const available =
    availablePa === null ? { en: '? Pa', fr: '? Pa' } : measured(availablePa, 'Pa', 1);
  const total = measured(totalPa, '', 1);
  return { en: `${total.en} / ${available.en}`, fr: `${total.fr} / ${available.fr}` };
}

export function describeFlow({ branch, flow }: SectionResult): Message {
  return dotted(
    measured(branch.airflowM3h, 'm³/h'),
    flow && measured(flow.velocityMs, 'm/s', 1),
    flow && measured(flow.dropPa, 'Pa', 1),
  );
}
