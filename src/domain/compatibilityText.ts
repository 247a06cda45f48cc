import type { Message } from '@/i18n/message';

export const ruleText = {
  noOutdoor: { en: 'Choose an outdoor unit.', fr: 'Choisissez un groupe extérieur.' },
  withdrawn: (id: string): Message => ({
    en: `${id} is no longer in the catalogue: replace it.`,
    fr: `${id} n’est plus au catalogue : remplacez ce modèle.`,
  }),
  notOutdoor: (reference: string): Message => ({
    en: `${reference} is not an outdoor unit.`,
    fr: `${reference} n’est pas un groupe extérieur.`,
  }),
  notListed: (indoor: string, outdoor: string): Message => ({
    en: `${indoor} is not compatible with ${outdoor}.`,
    fr: `${indoor} n’est pas compatible avec ${outdoor}.`,
  }),
  tooFew: (outdoor: string, min: number): Message => ({
    en: `${outdoor} needs at least ${min} indoor unit${min > 1 ? 's' : ''}.`,
    fr: `${outdoor} demande au moins ${min} ${min > 1 ? 'unités intérieures' : 'unité intérieure'}.`,
  }),
  tooMany: (outdoor: string, max: number): Message => ({
    en: `${outdoor} takes at most ${max} indoor unit${max > 1 ? 's' : ''}.`,
    fr: `${outdoor} accepte au plus ${max} ${max > 1 ? 'unités intérieures' : 'unité intérieure'}.`,
  }),
  overLimit: (outdoor: string, sum: number, max: number): Message => ({
    en: `The indexes add up to ${sum}; ${outdoor} takes ${max} at most. Choose smaller indoor units or a larger outdoor unit.`,
    fr: `La somme des indices atteint ${sum} ; ${outdoor} accepte ${max} au plus. Réduisez les unités intérieures ou prenez un groupe plus puissant.`,
  }),
  underLimit: (outdoor: string, sum: number, min: number): Message => ({
    en: `The indexes add up to ${sum}; ${outdoor} needs ${min} at least.`,
    fr: `La somme des indices n’est que de ${sum} ; ${outdoor} demande ${min} au moins.`,
  }),
  ports: (outdoor: string, ports: readonly number[]): Message => ({
    en: `The ports of ${outdoor} take sizes up to ${ports.join(' / ')}: these units do not all fit.`,
    fr: `Les sorties de ${outdoor} acceptent au plus les tailles ${ports.join(' / ')} : ces unités n’y tiennent pas toutes.`,
  }),
  refused: (outdoor: string, sizes: readonly number[]): Message => ({
    en: `The manufacturer does not allow ${sizes.join(' + ')} on ${outdoor}.`,
    fr: `Le fabricant n’autorise pas la combinaison ${sizes.join(' + ')} sur ${outdoor}.`,
  }),
  noList: (outdoor: string): Message => ({
    en: `The catalogue has no list of indoor units for ${outdoor}.`,
    fr: `Le catalogue n’a pas la liste des unités compatibles avec ${outdoor}.`,
  }),
  noLimit: (outdoor: string): Message => ({
    en: `The catalogue has no connection limit for ${outdoor}.`,
    fr: `Le catalogue n’a pas la limite de raccordement de ${outdoor}.`,
  }),
  noIndex: (indoor: string): Message => ({
    en: `${indoor} has no capacity index, so the sum leaves it out.`,
    fr: `${indoor} n’a pas d’indice de puissance : la somme n’en tient pas compte.`,
  }),
};
