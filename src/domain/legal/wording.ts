import type { IsoDate } from '../dates';

export interface Wording {
  text: string;
  source: string;
  /** Null where the start date was not established. */
  since: IsoDate | null;
}

const CERTIFICATION = {
  source: 'Modèle officiel qui remplace le Cerfa 1301-SD depuis février 2025',
  since: null,
};
const BETWEEN_FIRMS = { source: 'Code de commerce, L441-9 et L441-10', since: null };
/** The law requires the information, and leaves its words to the firm. */
const own = (source: string): Omit<Wording, 'text'> => ({
  source: `${source} (rédaction libre)`,
  since: null,
});
const WORKS = (effect: string): string =>
  `en qualité de preneur de la prestation, que les travaux réalisés concernent des locaux à usage d'habitation achevés depuis plus de deux ans et qu'ils ${effect} pour effet, sur une période de deux ans au plus, de concourir à la production d'un immeuble neuf au sens du 2° du 2 du I de l'article 257 du CGI, ni d'entraîner une augmentation de la surface de plancher des locaux existants supérieure à 10 %`;

/** Every legal sentence that a document prints. `{name}` is the customer's. */
export const WORDING = {
  franchise: {
    text: 'TVA non applicable, art. 293 B du CGI',
    source: 'CGI, art. 293 B',
    since: null,
  },
  none: {
    text: 'TVA non applicable en Guyane et à Mayotte',
    ...own('CGI, champ territorial de la TVA'),
  },
  debits: {
    text: "Option pour le paiement de la taxe d'après les débits",
    source: 'Mention prescrite des factures',
    since: null,
  },
  services: { text: 'Prestation de services.', ...own('Mention de la nature de l’opération') },
  freeQuote: { text: 'Ce devis est gratuit.', ...own('Arrêté du 24 janvier 2017, art. 4') },
  replacedParts: {
    text: 'Vous pouvez conserver les pièces et appareils remplacés.',
    ...own('Arrêté du 24 janvier 2017, art. 4'),
  },
  sevenDays: {
    text: 'Aucun paiement ne peut être reçu pendant les sept jours qui suivent la signature. Le droit de rétractation et son formulaire sont joints.',
    ...own('Code de la consommation, L221-10'),
  },
  noRge: {
    text: 'L’entreprise ne détient pas la qualification RGE. Les aides publiques qui l’exigent ne peuvent pas être obtenues pour ces travaux.',
    ...own('Code de la consommation, L224-114'),
  },
  guarantees: {
    text: 'Les garanties légales de conformité et des vices cachés s’appliquent. Adressez toute réclamation à l’entreprise, aux coordonnées ci-dessus.',
    ...own('Code de la consommation, R111-1'),
  },
  reverseCharge: { text: 'Autoliquidation', source: 'CGI, art. 283, 2 nonies', since: null },
  quoteCertification: {
    text: `Je soussigné(e) {name} certifie, ${WORKS("n'auront pas")}`,
    ...CERTIFICATION,
  },
  invoiceCertification: {
    text: `Par le règlement de la présente facture, le client certifie, ${WORKS("n'ont pas eu")}`,
    ...CERTIFICATION,
  },
  energyRenovation: {
    text: " et qu'ils ont la nature de travaux de rénovation énergétique",
    ...CERTIFICATION,
  },
  latePenalty: {
    text: 'Taux de la Banque centrale européenne majoré de 10 points.',
    ...BETWEEN_FIRMS,
  },
  recoveryFee: {
    text: 'Indemnité forfaitaire de 40 € en cas de retard de paiement.',
    ...BETWEEN_FIRMS,
  },
  earlyDiscount: { text: 'Pas d’escompte pour paiement anticipé.', ...BETWEEN_FIRMS },
} as const satisfies Record<string, Wording>;
