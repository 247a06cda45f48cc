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
const WORKS = (effect: string): string =>
  `en qualité de preneur de la prestation, que les travaux réalisés concernent des locaux à usage d'habitation achevés depuis plus de deux ans et qu'ils ${effect} pour effet, sur une période de deux ans au plus, de concourir à la production d'un immeuble neuf au sens du 2° du 2 du I de l'article 257 du CGI, ni d'entraîner une augmentation de la surface de plancher des locaux existants supérieure à 10 %`;

/** Every legal sentence that a document prints. `{name}` is the customer's. */
export const WORDING = {
  franchise: {
    text: 'TVA non applicable, art. 293 B du CGI',
    source: 'CGI, art. 293 B',
    since: null,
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
