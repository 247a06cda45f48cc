import type { Content } from 'pdfmake/interfaces';
import type { FormSignature, FrozenForm } from '@/domain/forms/form';
import { formatInstant } from '@/i18n/format';
import { drawn } from '../signatureBlock';
import { cells, INK, stamp } from '../style';

export function formHeading(title: string, note: string, number: string | null): Content {
  return {
    margin: [0, 0, 0, 6],
    stack: [
      {
        columnGap: 12,
        columns: [
          { text: title.toUpperCase(), style: 'title', fontSize: 17 },
          {
            text: number ? `N° ${number}` : 'Non signé',
            style: 'name',
            fontSize: 12,
            width: 'auto',
            margin: [0, 4, 0, 0],
          },
        ],
      },
      { text: note, style: 'small' },
    ],
  };
}

/** A box to tick. The cross is a letter, so that the PDF's text says what was ticked. */
export function tick(checked: boolean, label: string): Content {
  return {
    columns: [
      {
        width: 0,
        stack: [
          { canvas: [{ type: 'rect', x: 0, y: 1.5, w: 8, h: 8, lineWidth: 0.6, lineColor: INK }] },
        ],
      },
      {
        width: 8,
        text: checked ? 'X' : ' ',
        style: 'strong',
        fontSize: 8,
        alignment: 'center',
        margin: [0, 0.3, 0, 0],
      },
      { text: label, margin: [4, 0, 0, 0] },
    ],
  };
}

export function labelled(label: string, value: string, unit = ''): Content {
  return {
    text: [
      { text: `${label} : ` },
      { text: value ? `${value}${unit && `\u00a0${unit}`}` : '—', style: 'strong' },
    ],
  };
}

export function formSignatures(
  { signatures }: FrozenForm,
  [installer, customer]: [string, string],
): Content {
  const box = (title: string, signature?: FormSignature): Content[] =>
    signature
      ? [
          stamp(title),
          { text: [signature.name, signature.role].filter(Boolean).join(', '), style: 'strong' },
          {
            text: `Signé le ${formatInstant(signature.signedAt)} (${signature.timeZone})`,
            style: 'small',
          },
          drawn(signature.drawing, [200, 44]),
        ]
      : [stamp(title), { text: 'Nom, qualité, date et signature', margin: [0, 0, 0, 46] }];
  return cells([box(installer, signatures?.installer), box(customer, signatures?.customer)]);
}
