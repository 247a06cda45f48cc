import type { Figure } from '@/domain/catalogueFormat';
import type { ModelType } from '@/domain/catalogueModel';
import { kindOf } from '@/domain/ownModel';
import type { Message } from '@/i18n/message';

export const FIGURE_TEXT: Record<Figure, { label: Message; unit?: string }> = {
  coolKw: { label: { en: 'Cooling', fr: 'Puissance froid' }, unit: 'kW' },
  heatKw: { label: { en: 'Heating at +7 °C', fr: 'Chaud à +7 °C' }, unit: 'kW' },
  heatKwMinus7: { label: { en: 'Heating at −7 °C', fr: 'Chaud à −7 °C' }, unit: 'kW' },
  capacityIndex: { label: { en: 'Capacity index', fr: 'Indice de puissance' } },
  minIndoor: { label: { en: 'Indoor units, least', fr: 'Unités intérieures mini' } },
  maxIndoor: { label: { en: 'Indoor units, most', fr: 'Unités intérieures maxi' } },
  minConnectedIndex: { label: { en: 'Sum of indexes, least', fr: 'Somme des indices mini' } },
  maxConnectedIndex: { label: { en: 'Sum of indexes, most', fr: 'Somme des indices maxi' } },
  staticPressurePa: {
    label: { en: 'Static pressure', fr: 'Pression statique d’usine' },
    unit: 'Pa',
  },
  staticPressureMaxPa: {
    label: { en: 'Static pressure, most', fr: 'Pression statique maxi' },
    unit: 'Pa',
  },
  airflowM3h: { label: { en: 'Airflow', fr: 'Débit d’air' }, unit: 'm³/h' },
  chargeKg: { label: { en: 'Factory charge', fr: 'Charge d’usine' }, unit: 'kg' },
  prechargedLengthM: { label: { en: 'Precharged length', fr: 'Longueur préchargée' }, unit: 'm' },
  extraChargeGPerM: { label: { en: 'Extra charge', fr: 'Appoint de charge' }, unit: 'g/m' },
  seer: { label: { en: 'SEER', fr: 'SEER' } },
  scop: { label: { en: 'SCOP', fr: 'SCOP' } },
};

export const refrigerantText = { en: 'Refrigerant', fr: 'Fluide' };

/** The figures worth asking for, by type of unit. */
export function figuresFor(type: ModelType): Figure[] {
  const asked: (Figure[] | false)[] = [
    ['coolKw', 'heatKw'],
    type === 'multi' && ['capacityIndex', 'maxConnectedIndex', 'minIndoor', 'maxIndoor'],
    type === 'ducted' && ['staticPressurePa', 'staticPressureMaxPa'],
    kindOf(type) === 'outdoor'
      ? ['chargeKg', 'prechargedLengthM', 'extraChargeGPerM']
      : type !== 'hydraulic' && ['capacityIndex', 'airflowM3h'],
  ];
  return asked.flatMap((figures) => figures || []);
}
