import { inEachLanguage, type Message } from '@/i18n/message';
import type { Problem, ProblemKind } from './analysis';
import type { DuctNetwork, DuctNode, DuctSize, NodeKind } from './network';

export const NODE_NAMES: Record<NodeKind, Message> = {
  unit: { en: 'Unit', fr: 'Unité' },
  junction: { en: 'Junction', fr: 'Dérivation' },
  supply: { en: 'Supply grille', fr: 'Bouche de soufflage' },
  return: { en: 'Return grille', fr: 'Grille de reprise' },
};

const PROBLEMS: Record<ProblemKind, Message> = {
  noUnit: { en: 'Place the unit.', fr: 'Placez l’unité.' },
  noSupply: {
    en: 'Place at least one supply grille.',
    fr: 'Placez au moins une bouche de soufflage.',
  },
  noPressure: {
    en: 'Enter the unit’s available pressure.',
    fr: 'Saisissez la pression disponible de l’unité.',
  },
  overPressure: {
    en: 'The critical path needs more pressure than the unit has.',
    fr: 'Le chemin critique demande plus de pression que l’unité n’en donne.',
  },
  loop: { en: 'This section closes a loop.', fr: 'Ce tronçon ferme une boucle.' },
  deadEnd: { en: 'This section leads to no grille.', fr: 'Ce tronçon ne mène à aucune bouche.' },
  unconnected: {
    en: 'It is not connected to the unit.',
    fr: 'Ce point n’est pas relié à l’unité.',
  },
  mixed: {
    en: 'Supply and return share this section.',
    fr: 'Le soufflage et la reprise passent tous deux par ce tronçon.',
  },
  noSize: { en: 'Its size is missing.', fr: 'Sa dimension manque.' },
  noLength: {
    en: 'Type its length, or set the plan’s scale.',
    fr: 'Saisissez sa longueur, ou réglez l’échelle du plan.',
  },
  noAirflow: {
    en: 'It has no airflow: type its own, or the unit’s.',
    fr: 'Son débit manque : saisissez-le, ou celui de l’unité.',
  },
  wrongAirflow: {
    en: 'The typed airflow is not the sum of the grilles beyond it.',
    fr: 'Le débit saisi n’est pas la somme des bouches desservies.',
  },
  tooFast: {
    en: 'The air is too fast: the limit is 3 m/s at a grille, 5 m/s elsewhere.',
    fr: 'Vitesse trop élevée : 3 m/s au plus à une bouche, 5 m/s ailleurs.',
  },
  unitAirflow: {
    en: 'The supply grilles do not add up to the unit’s airflow.',
    fr: 'La somme des bouches de soufflage s’écarte du débit de l’unité.',
  },
};

const LETTERS: Record<NodeKind, string> = { unit: 'U', junction: 'D', supply: 'S', return: 'R' };

/** As on the drawing, in both languages. */
export function nodeMark({ kind, id }: Pick<DuctNode, 'kind' | 'id'>): string {
  return kind === 'unit' ? LETTERS.unit : `${LETTERS[kind]}${id}`;
}

export function nodeName(node: DuctNode): string {
  return node.room ? `${nodeMark(node)} ${node.room.name}` : nodeMark(node);
}

export function sectionName(id: number): string {
  return `T${id}`;
}

export function describeSize(size: DuctSize): string {
  return size.shape === 'round'
    ? `Ø${size.diameterMm ?? '?'}`
    : `${size.widthMm ?? '?'}×${size.heightMm ?? '?'}`;
}

export function describeProblem({ nodes }: DuctNetwork, { kind, target }: Problem): Message {
  if (!target) return PROBLEMS[kind];
  const node = target.type === 'node' && nodes.find(({ id }) => id === target.id);
  const name = node ? nodeName(node) : sectionName(target.id);
  return inEachLanguage((language) => `${name} · ${PROBLEMS[kind][language]}`);
}
