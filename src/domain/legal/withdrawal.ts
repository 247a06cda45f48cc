// Prescribed wording: Code de la consommation, annexes to R221-1 and R221-3, as in force on 2026-04-03.
import { addressOnOneLine } from '../address';
import { addDays, type IsoDate } from '../dates';
import type { Seller } from '../frozenDocument';

/** L221-10: nothing may be taken for seven days, the day of signing not counted. */
export function firstPaymentDate(signedOn: IsoDate): IsoDate {
  return addDays(signedOn, 8);
}

export interface WithdrawalPages {
  notice: { title: string; sections: { title: string; paragraphs: string[] }[] };
  form: { title: string; paragraphs: string[] };
}

/** Goods with their fitting count as a sale, whose fourteen days run from delivery. */
export function withdrawalPages(
  { name, address, phone, email }: Seller,
  withGoods: boolean,
): WithdrawalPages {
  const contact = (...more: string[]): string =>
    [name, addressOnOneLine(address), ...more].filter(Boolean).join(', ');
  const start = withGoods
    ? 'où vous-même, ou un tiers autre que le transporteur et désigné par vous, prend physiquement possession du bien.'
    : 'de la conclusion du contrat.';
  const goods = [
    'Nous récupérerons le bien à nos propres frais.',
    "Votre responsabilité n'est engagée qu'à l'égard de la dépréciation du bien résultant de manipulations autres que celles nécessaires pour établir la nature, les caractéristiques et le bon fonctionnement de ce bien.",
  ];
  return {
    notice: {
      title: "INFORMATIONS CONCERNANT L'EXERCICE DU DROIT DE RÉTRACTATION",
      sections: [
        {
          title: 'Droit de rétractation',
          paragraphs: [
            'Vous avez le droit de vous rétracter du présent contrat sans donner de motif dans un délai de quatorze jours.',
            `Le délai de rétractation expire quatorze jours après le jour ${start}`,
            `Pour exercer le droit de rétractation, vous devez nous notifier (${contact(phone, email)}) votre décision de rétractation du présent contrat au moyen d'une déclaration dénuée d'ambiguïté (par exemple, lettre envoyée par la poste ou courrier électronique). Vous pouvez utiliser le modèle de formulaire de rétractation mais ce n'est pas obligatoire.`,
            "Pour que le délai de rétractation soit respecté, il suffit que vous transmettiez votre communication relative à l'exercice du droit de rétractation avant l'expiration du délai de rétractation.",
          ],
        },
        {
          title: 'Effets de rétractation',
          paragraphs: [
            "En cas de rétractation de votre part du présent contrat, nous vous rembourserons tous les paiements reçus de vous, y compris les frais de livraison (à l'exception des frais supplémentaires découlant du fait que vous avez choisi, le cas échéant, un mode de livraison autre que le mode moins coûteux de livraison standard proposé par nous) sans retard excessif et, en tout état de cause, au plus tard quatorze jours à compter du jour où nous sommes informés de votre décision de rétractation du présent contrat. Nous procéderons au remboursement en utilisant le même moyen de paiement que celui que vous aurez utilisé pour la transaction initiale, sauf si vous convenez expressément d'un moyen différent ; en tout état de cause, ce remboursement n'occasionnera pas de frais pour vous.",
            ...(withGoods ? goods : []),
            "Si vous avez demandé de commencer la prestation de services pendant le délai de rétractation, vous devrez nous payer un montant proportionnel à ce qui vous a été fourni jusqu'au moment où vous nous avez informé de votre rétractation du présent contrat, par rapport à l'ensemble des prestations prévues par le contrat.",
          ],
        },
      ],
    },
    form: {
      title: 'MODÈLE DE FORMULAIRE DE RÉTRACTATION',
      paragraphs: [
        '(Veuillez compléter et renvoyer le présent formulaire uniquement si vous souhaitez vous rétracter du contrat.)',
        `A l'attention de ${contact(email)} :`,
        'Je/nous (*) vous notifie/notifions (*) par la présente ma/notre (*) rétractation du contrat portant sur la vente du bien (*)/pour la prestation de services (*) ci-dessous :',
        'Commandé le (*)/reçu le (*) :',
        'Nom du (des) consommateur(s) :',
        'Adresse du (des) consommateur(s) :',
        'Signature du (des) consommateur(s) (uniquement en cas de notification du présent formulaire sur papier) :',
        'Date :',
        '(*) Rayez la mention inutile.',
      ],
    },
  };
}
