import type { Content } from 'pdfmake/interfaces';
import { BANDS } from '@/domain/fluids';
import type { FrozenFormOf } from '@/domain/forms/form';
import { NATURES } from '@/domain/forms/intervention';
import { keysOf } from '@/domain/keys';
import { cellsLayout, stamp } from '../style';
import { cerfaFields, NATURE_FIELDS } from './cerfaFields';
import { formHeading, formSignatures, labelled, tick } from './formParts';

const NOTE =
  'Établie d’après le Cerfa 15497*04, dont elle reprend les cadres. Ce n’est pas l’imprimé officiel. Code de l’environnement, articles R. 543-79 et R. 543-82.';
/** The official form's own words. */
const CERTIFIES = 'Je soussigné certifie que l’opération ci-dessus a été effectuée.';
const KEEP =
  'Le détenteur d’un équipement dont la charge en HCFC est supérieure à 3 kg ou dont la charge en HFC est supérieure à 5 t éq. CO2 doit conserver l’original de ce document pendant au moins 5 ans (article R. 543-82 du Code de l’environnement).';

function boxes(...row: Content[][]): Content {
  return {
    table: { widths: row.map(() => '*'), body: [row], dontBreakRows: true },
    layout: { ...cellsLayout, paddingTop: () => 3, paddingBottom: () => 3 },
    margin: [0, 0, 0, 3],
  };
}

export function interventionPage(form: FrozenFormOf<'intervention'>): Content[] {
  const fields = cerfaFields(form);
  const value = (name: string): string => String(fields[name] ?? '');
  const words = (name: string): Content => ({ text: value(name) || ' ', style: 'strong' });
  const box = (name: string, label: string): Content => tick(fields[name] === true, label);
  const kg = (name: string, label: string): Content => labelled(label, value(name), 'kg');
  const line = (title: string, ticks: Content[]): Content => ({
    columns: [{ text: title, width: 150 }, ...ticks],
  });
  const months = (mode: string, counts: number[]): Content[] =>
    counts.map((count) => box(`Case_${mode}_${count}m`, `${count} mois`));
  const natures = keysOf(NATURES).map((nature) =>
    box(
      NATURE_FIELDS[nature],
      nature === 'other' ? `Autre : ${value('Autre')}` : NATURES[nature].fr,
    ),
  );

  const body: Content[] = [
    boxes(
      [
        stamp('[1] Opérateur'),
        words('Operateur'),
        labelled('N° d’attestation de capacité', value('Attestation_no')),
      ],
      [stamp('[2] Détenteur'), words('Detenteur')],
    ),
    boxes(
      [stamp('[3] Équipement concerné'), words('Equipement_ID')],
      [
        labelled('Fluide', form.values.fluid),
        kg('Equipement_Charge', 'Charge totale'),
        labelled('Tonnage équivalent CO2', value('Equipement_teqCO2'), 't'),
      ],
    ),
    boxes([
      stamp('[4] Nature de l’intervention'),
      labelled('Date', value('Sign_Operateur_Date')),
      { columns: [{ stack: natures.slice(0, 4) }, { stack: natures.slice(4) }] },
    ]),
    boxes(
      [
        stamp('[5] Détecteur manuel de fuite'),
        labelled('Identification', value('Detecteur_ID')),
        labelled(
          'Contrôlé le',
          ['Jour', 'Mois', 'Annee']
            .map((part) => value(`Controle_${part}`))
            .filter(Boolean)
            .join('/'),
        ),
      ],
      [
        stamp('[6] Système permanent de détection de fuites'),
        {
          columns: [
            tick(value('Bouton_Oui') === '1', 'Oui'),
            tick(value('Bouton_Oui') === '2', 'Non'),
          ],
        },
      ],
    ),
    boxes([
      stamp('[7] Quantité de fluide et fréquence minimale du contrôle périodique'),
      ...keysOf(BANDS).map((family) =>
        line(
          family === 'HFC' ? 'HFC / PFC' : family,
          BANDS[family].map((from, rank) => {
            const [to, unit] = [BANDS[family][rank + 1], family === 'HFC' ? 't éq. CO2' : 'kg'];
            return box(
              `Case_${family}_${from}`,
              to ? `${from} à moins de ${to} ${unit}` : `${from} ${unit} et plus`,
            );
          }),
        ),
      ),
      line('[8] Sans détection permanente', months('Sans', [12, 6, 3])),
      line('[9] Avec détection (HFC et HFO)', months('Avec', [24, 12, 6])),
    ]),
    boxes([
      stamp('[10] Fuites constatées lors du contrôle d’étanchéité'),
      {
        columns: [
          box('Case_Fuite_Oui', 'Oui'),
          box('Case_Fuite_Non', 'Non'),
          { text: ' ', width: 350 },
        ],
      },
      ...[1, 2, 3].map((rank): Content => ({
        columns: [
          { width: 290, stack: [labelled(`Fuite ${rank}`, value(`Fuite_Loca_${rank}`))] },
          box(`Case_Rep_Fuite${rank}_realisee`, 'Réparation réalisée'),
          box(`Case_Rep_Fuite${rank}_AFaire`, 'À faire'),
        ],
      })),
    ]),
    boxes(
      [
        stamp('[11] Fluide chargé'),
        kg('11_Quantite', 'Quantité chargée totale (A+B+C)'),
        kg('11_QA', 'A, fluide vierge'),
        kg('11_QB', 'B, fluide recyclé'),
        kg('11_QC', 'C, fluide régénéré'),
        labelled('Fluide chargé si changement', value('11_Denom')),
      ],
      [
        stamp('[11] Fluide récupéré'),
        kg('11_QDE', 'Quantité récupérée totale (D+E)'),
        kg('11_QD', 'D, destiné au traitement'),
        kg('11_QE', 'E, conservé pour réutilisation'),
        labelled('N° du BSFF (Trackdéchets)', value('11_BSFF')),
        labelled('Contenants', value('11_Contenant_ID')),
      ],
    ),
    boxes(
      [
        stamp('[12] ADR/RID, 14 06 01*, non inflammables'),
        box('Case_12_UN1078', 'UN 1078, Déchet Gaz frigorifique NSA, 2.2 (C/E)'),
        box('Case_12_Autre140601', `Autres : ${value('Autre-FF-NON-inflammable')}`),
      ],
      [
        stamp('[12] ADR/RID, 16 05 04*, inflammables'),
        box('Case_12_UN3161', 'UN 3161, Déchet Gaz liquéfié inflammable NSA, 2.1 (B/D)'),
        box('Case_12_Autre160504', `Autres : ${value('Autre-FF-inflammable')}`),
      ],
    ),
    boxes([
      stamp('[13] Installation prévue de destination du fluide récupéré'),
      words('13_Instal'),
    ]),
    boxes([stamp('[14] Observations'), words('14_Observations')]),
    { text: CERTIFIES, margin: [0, 0, 0, 3] },
    formSignatures(form, ['Opérateur', 'Détenteur']),
    { text: KEEP, style: 'small', fontSize: 7, margin: [0, -6, 0, 0] },
  ];
  return [formHeading('Fiche d’intervention', NOTE, form.number), { stack: body, fontSize: 8.5 }];
}
