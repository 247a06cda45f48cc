import type { Content } from 'pdfmake/interfaces';
import { addressOnOneLine } from '@/domain/address';
import { tCo2eOf } from '@/domain/fluids';
import { FORMS, type FrozenForm, type FrozenFormOf } from '@/domain/forms/form';
import { jpegUri } from '@/domain/jpegUri';
import { formatDate, formatNumber } from '@/i18n/format';
import type { LoadFont } from '../fonts';
import { footerOf, parties } from '../heading';
import { render } from '../render';
import { cells, stamp } from '../style';
import { describeEquipment, kilograms } from './cerfaFields';
import { formHeading, formSignatures, labelled, tick } from './formParts';
import { interventionPage } from './interventionPage';

/** JPEGs by their media id. One that has been deleted is left out. */
export type Photos = ReadonlyMap<string, Uint8Array>;

const PHOTOS_A_ROW = 4;
const SIGNERS: [string, string] = ['L’entreprise', 'Le maître d’ouvrage'];

const paragraph = (text: string): Content => ({ text, margin: [0, 0, 0, 10] });

function contractPage(form: FrozenFormOf<'contract'>): Content[] {
  const { values, siteAddress } = form;
  const tCo2e = tCo2eOf(values);
  return [
    formHeading(
      'Contrat d’assemblage et de mise en service',
      'Équipement préchargé en fluide frigorigène. Établi d’après le Cerfa 15498*02. Ce n’est pas l’imprimé officiel. Code de l’environnement, article R. 543-84.',
      form.number,
    ),
    parties(form, ['Opérateur attesté', 'Acquéreur']),
    cells([
      [
        stamp('Attestation de capacité de l’opérateur'),
        { text: values.certificate || ' ', style: 'strong' },
      ],
      [stamp('Distributeur'), { text: values.distributor || ' \n ', style: 'strong' }],
    ]),
    cells([
      [
        stamp('Équipement'),
        { text: describeEquipment(values) || ' ', style: 'strong' },
        labelled('Lieu', addressOnOneLine(siteAddress)),
      ],
      [
        labelled('Fluide', values.fluid),
        labelled('Charge', kilograms(values.chargeG), 'kg'),
        labelled('Tonnage équivalent CO2', tCo2e === null ? '' : formatNumber(tCo2e, 'fr', 3), 't'),
        labelled('Date du contrat', formatDate(values.date ?? '')),
      ],
    ]),
    paragraph(
      'L’acquéreur confie à l’opérateur, qui l’accepte, l’assemblage et la mise en service de l’équipement désigné ci-dessus.',
    ),
    formSignatures(form, ['L’opérateur', 'L’acquéreur']),
  ];
}

function works(form: FrozenFormOf<'acceptance' | 'lifting'>): Content[] {
  return [
    parties(form, ['Entreprise', 'Maître d’ouvrage']),
    cells([
      [
        stamp('Travaux'),
        { text: form.subject, style: 'strong' },
        { text: addressOnOneLine(form.siteAddress) },
      ],
      [
        labelled('Devis', form.quoteNumbers.join(', ')),
        labelled('Date d’effet', formatDate(form.values.date ?? '')),
      ],
    ]),
  ];
}

function acceptancePage(form: FrozenFormOf<'acceptance'>, photos: Photos): Content[] {
  const { outcome, reservations, reason } = form.values;
  const listed = reservations.flatMap(({ text, deadline, photoIds }, rank): Content[] => {
    const pictures = photoIds.flatMap((id) => photos.get(id) ?? []);
    const rows = Array.from(
      { length: Math.ceil(pictures.length / PHOTOS_A_ROW) },
      (_, row): Content => ({
        columnGap: 6,
        margin: [0, 0, 0, 6],
        columns: pictures
          .slice(row * PHOTOS_A_ROW, (row + 1) * PHOTOS_A_ROW)
          .map((bytes) => ({ width: 124, stack: [{ image: jpegUri(bytes), fit: [124, 124] }] })),
      }),
    );
    return [
      stamp(`Réserve ${rank + 1}`),
      { text, style: 'strong' },
      { stack: [labelled('À lever avant le', formatDate(deadline ?? ''))], margin: [0, 0, 0, 6] },
      ...rows,
    ];
  });
  return [
    formHeading(
      'Procès-verbal de réception des travaux',
      'Code civil, article 1792-6.',
      form.number,
    ),
    ...works(form),
    {
      margin: [0, 0, 0, 10],
      stack: [
        {
          text: 'Après examen des travaux en présence de l’entreprise, le maître d’ouvrage déclare que :',
          margin: [0, 0, 0, 4],
        },
        tick(outcome === 'accepted', 'la réception est prononcée sans réserve ;'),
        tick(outcome === 'reserved', 'la réception est prononcée avec les réserves ci-dessous ;'),
        tick(outcome === 'refused', 'la réception est refusée, pour les motifs ci-dessous.'),
      ],
    },
    ...listed,
    ...(outcome === 'refused' ? [stamp('Motifs'), paragraph(reason)] : []),
    ...(outcome === ''
      ? [cells([[stamp('Réserves ou motifs'), { text: ' ', margin: [0, 0, 0, 140] }]])]
      : []),
    paragraph('Les garanties légales courent à compter de la réception.'),
    formSignatures(form, SIGNERS),
  ];
}

function liftingPage(form: FrozenFormOf<'lifting'>): Content[] {
  const { report, reservations } = form.values;
  return [
    formHeading(
      'Procès-verbal de levée des réserves',
      `Suite au procès-verbal ${report.number} du ${formatDate(report.date)}.`,
      form.number,
    ),
    ...works(form),
    paragraph(
      'Le maître d’ouvrage constate que les réserves cochées sont levées. Les autres demeurent.',
    ),
    {
      stack: reservations.map(({ rank, text, lifted }) =>
        tick(lifted, `Réserve ${rank + 1} : ${text}`),
      ),
      margin: [0, 0, 0, 10],
    },
    formSignatures(form, SIGNERS),
  ];
}

export function formPages(form: FrozenForm, photos: Photos): Content[] {
  switch (form.kind) {
    case 'intervention':
      return interventionPage(form);
    case 'contract':
      return contractPage(form);
    case 'acceptance':
      return acceptancePage(form, photos);
    case 'lifting':
      return liftingPage(form);
  }
}

export function renderForm(
  form: FrozenForm,
  photos: Photos,
  load: LoadFont,
): Promise<Uint8Array<ArrayBuffer>> {
  const title = `${FORMS[form.kind].name.fr} ${form.number ?? ''}`.trim();
  return render({ title, footer: footerOf(form.seller), content: formPages(form, photos) }, load);
}
