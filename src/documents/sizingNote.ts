import type { Content } from 'pdfmake/interfaces';
import type { Seller } from '@/domain/frozenDocument';
import type { SizingNote } from '@/domain/sizingText';
import { formatNumber } from '@/i18n/format';
import type { LoadFont } from './fonts';
import { footerOf } from './heading';
import { render } from './render';
import { ACCENT, cells, figuresTable, stamp, textLines } from './style';

const TITLE = 'Note de dimensionnement';
const BAR_WIDTH = 300;
const CAVEAT =
  'La charge en froid, et la puissance en chaud à la température de base, sont des estimations. Les tables du fabricant priment.';

const part = (text: string): Content => ({
  text,
  style: 'name',
  fontSize: 12,
  margin: [0, 10, 0, 4],
});

function chart({ title, bars }: SizingNote['charts'][number]): Content {
  const most = Math.max(...bars.map(({ watts }) => watts));
  const rows = bars.map(({ label, watts }): Content => ({
    margin: [0, 0, 0, 3],
    columns: [
      { text: label, width: 130 },
      {
        width: BAR_WIDTH,
        stack: [
          {
            canvas: [
              { type: 'rect', x: 0, y: 1, w: (BAR_WIDTH * watts) / most, h: 9, color: ACCENT },
            ],
          },
        ],
      },
      { text: formatNumber(watts, 'fr', 0, 'W'), alignment: 'right' },
    ],
  }));
  return { stack: [part(title), ...rows] };
}

export function sizingPages(
  { assumptions, rooms, charts, equipment }: SizingNote,
  newPage: boolean,
): Content[] {
  return [
    {
      text: TITLE.toUpperCase(),
      style: 'title',
      margin: [0, 0, 0, 10],
      pageBreak: newPage ? 'before' : undefined,
    },
    cells(assumptions.map(([label, value]) => [stamp(label), { text: value }])),
    figuresTable(
      ['Pièce', 'Surface', 'Intérieur', 'Méthode', 'Déperditions', 'W/m²', 'Froid estimé'],
      rooms,
    ),
    ...charts.map(chart),
    ...equipment.flatMap(({ title, lines }) => [part(title), textLines(lines)]),
    { text: CAVEAT, style: 'small', margin: [0, 12, 0, 0] },
  ];
}

export function renderSizingNote(
  note: SizingNote,
  seller: Seller,
  load: LoadFont,
): Promise<Uint8Array<ArrayBuffer>> {
  return render(
    { title: TITLE, footer: footerOf(seller), content: sizingPages(note, false) },
    load,
  );
}
