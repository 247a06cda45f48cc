import type { Content } from 'pdfmake/interfaces';
import { addressOnOneLine } from '@/domain/address';
import { analyse, damperPa, type Analysis } from '@/domain/ducts/analysis';
import { zetaOf } from '@/domain/ducts/friction';
import {
  describeProblem,
  describeSize,
  nodeMark,
  nodeName,
  sectionName,
} from '@/domain/ducts/names';
import { extentOf, type DuctNetwork } from '@/domain/ducts/network';
import { LOSS_NAMES, MATERIALS } from '@/domain/ducts/tables';
import type { Parties } from '@/domain/freeze';
import { between, type Point } from '@/domain/geometry';
import { jpegUri } from '@/domain/jpegUri';
import { formatNumber } from '@/i18n/format';
import type { LoadFont } from './fonts';
import { footerOf } from './heading';
import { render } from './render';
import { ACCENT, cells, figuresTable, INK, stamp, TEXT_WIDTH, textLines } from './style';

const TITLE = 'Réseau de gaines';
const DRAWING = { height: 330, margin: 16 };

const fr = (value: number, decimals = 0, unit = ''): string =>
  formatNumber(value, 'fr', decimals, unit);

function drawing(network: DuctNetwork, { sections }: Analysis, plan: Uint8Array | null): Content {
  const box = extentOf(network);
  const scale = Math.min(
    (TEXT_WIDTH - 2 * DRAWING.margin) / box.width,
    (DRAWING.height - 2 * DRAWING.margin) / box.height,
  );
  const height = box.height * scale + 2 * DRAWING.margin;
  const at = ({ x, y }: Point): Point => ({
    x: (TEXT_WIDTH - box.width * scale) / 2 + (x - box.x) * scale,
    y: DRAWING.margin + (y - box.y) * scale,
  });
  const places = new Map(network.nodes.map((node) => [node.id, at(node)]));
  const tag = (
    { x, y }: Point,
    text: string,
    ground: string,
    ink: string,
    radius: number,
  ): string =>
    `<rect x="${x - 10}" y="${y - 6}" width="20" height="12" rx="${radius}" fill="${ground}" stroke="${INK}" stroke-width="0.5"/>` +
    `<text x="${x}" y="${y + 2.6}" font-size="7.5" text-anchor="middle" fill="${ink}">${text}</text>`;

  const lines: string[] = [];
  const tags: string[] = [];
  for (const [id, { branch, critical }] of sections) {
    const [from, to] = [places.get(branch.section.fromId), places.get(branch.section.toId)];
    if (!from || !to) continue;
    lines.push(
      `<line x1="${from.x}" y1="${from.y}" x2="${to.x}" y2="${to.y}" stroke="${critical ? ACCENT : INK}" stroke-width="${critical ? 4 : 2}"${branch.side === 'return' ? ' stroke-dasharray="6 3"' : ''}/>`,
    );
    tags.push(tag(between(from, to), sectionName(id), '#FFFFFF', INK, 0));
  }
  for (const node of network.nodes) tags.push(tag(at(node), nodeMark(node), INK, '#FFFFFF', 6));

  const svg = `<svg width="${TEXT_WIDTH}" height="${height}">${lines.join('')}${tags.join('')}</svg>`;
  const ground: Content[] =
    plan && network.plan
      ? [
          {
            image: jpegUri(plan),
            // At full strength, walls look like ducts.
            opacity: 0.4,
            width: network.plan.width * scale,
            relativePosition: at({ x: 0, y: 0 }),
          },
        ]
      : [];
  return { stack: [...ground, { svg, font: 'heading' }] };
}

export function renderDuctNote(
  network: DuctNetwork,
  plan: Uint8Array | null,
  { company, customer, project }: Parties,
  load: LoadFont,
): Promise<Uint8Array<ArrayBuffer>> {
  const analysis = analyse(network);
  const { sections, worst, fixedLosses, totalPa, flags } = analysis;
  const { reference, availablePa } = network.unit;
  const rows = [...sections]
    .sort(([a], [b]) => a - b)
    .map(([id, result]) => {
      const { branch, flow, critical } = result;
      const damper = damperPa(analysis, result);
      return [
        `${sectionName(id)}${critical ? ' •' : ''} vers ${nodeName(branch.end)}`,
        MATERIALS[branch.section.material].name.fr,
        describeSize(branch.section.size),
        fr(branch.lengthM ?? 0, 2),
        fr(branch.airflowM3h),
        fr(flow?.velocityMs ?? 0, 1),
        fr(zetaOf(branch.section), 2),
        fr(flow?.dropPa ?? 0, 1),
        damper === null ? '' : fr(damper, 1),
      ];
    });
  const sum = [
    `soufflage ${fr(worst.supply?.pathPa ?? 0, 1, 'Pa')}`,
    ...(worst.return ? [`reprise ${fr(worst.return.pathPa, 1, 'Pa')}`] : []),
    ...fixedLosses.map(
      (loss) => `${LOSS_NAMES[loss].fr.toLowerCase()} ${fr(network.fixedLosses[loss], 1, 'Pa')}`,
    ),
  ];
  const facts = {
    Chantier: `${customer.name}\n${addressOnOneLine(project.siteAddress)}`,
    [`Unité ${reference}`]: `${fr(availablePa ?? 0, 1, 'Pa')} disponibles`,
    'Chemin critique': fr(totalPa, 1, 'Pa'),
  };
  return render(
    {
      title: TITLE,
      footer: footerOf(company),
      content: [
        { text: TITLE.toUpperCase(), style: 'title', margin: [0, 0, 0, 10] },
        cells(Object.entries(facts).map(([label, value]) => [stamp(label), { text: value }])),
        drawing(network, analysis, plan),
        figuresTable(
          ['Tronçon', 'Gaine', 'mm', 'm', 'm³/h', 'm/s', 'Coef.', 'Pa', 'Registre, Pa'],
          rows,
        ),
        {
          ...textLines([
            `• Chemin critique, en trait épais : ${sum.join(' + ')}.`,
            'U : unité. D : dérivation. S : soufflage. R : reprise. Coef. : somme des pertes singulières. Registre : pression à absorber pour équilibrer la bouche.',
            ...flags.map((flag) => describeProblem(network, flag).fr),
          ]),
          style: 'small',
          margin: [0, 8, 0, 0],
        },
      ],
    },
    load,
  );
}
