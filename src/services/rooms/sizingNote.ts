import { addressOnOneLine } from '@/domain/address';
import { coverageOf } from '@/domain/coverage';
import { modelIdsOf } from '@/domain/equipmentSet';
import { SUMMER_INDOOR_C, TERM_NAMES, totalLossW, totalW, type Term } from '@/domain/heatLoss';
import { describePower } from '@/domain/modelLine';
import { Refusal } from '@/domain/refusal';
import {
  describeCoverage,
  FLAG_NAMES,
  measured,
  reportCharge,
  type SizingNote,
} from '@/domain/sizingText';
import { dotted } from '@/i18n/message';
import { getCatalogue } from '../catalogue/catalogue';
import { getCompany } from '../company/company';
import type { Context } from '../context';
import { listSets } from '../equipment/storedSets';
import type { OutgoingFile } from '../ports';
import { getParties } from '../projects/parties';
import { getStudy } from './rooms';

const text = {
  noRooms: {
    en: 'Enter the rooms before making a sizing note.',
    fr: 'Saisissez les pièces avant d’établir la note de dimensionnement.',
  },
};

export async function getSizingNote(ctx: Context, projectId: string): Promise<SizingNote> {
  const { project, customer } = await getParties(ctx, projectId);
  const { rooms, winterC, summerC, climate, site, need, losses, gains } = await getStudy(
    ctx,
    projectId,
  );
  if (rooms.length === 0 || winterC === null) throw new Refusal(text.noRooms);
  const { byId } = await getCatalogue(ctx);
  const fr = (...figure: Parameters<typeof measured>): string => measured(...figure).fr;
  const origin = (typed: number | null): string =>
    typed === null
      ? `${climate.departement}, ${fr(site.altitudeM, 'm')}`
      : 'saisie par l’installateur';
  const bars = (terms: Term[]): { label: string; watts: number }[] =>
    terms.map(({ name, watts }) => ({ label: TERM_NAMES[name].fr, watts }));
  const cooling = (watts: number): string => (summerC === null ? '' : fr(watts, 'W'));
  return {
    assumptions: [
      ['Chantier', `${customer.name}\n${addressOnOneLine(project.siteAddress)}`],
      ['Hiver', `${fr(winterC, '°C', 1)} dehors (${origin(project.outdoorTempC)})`],
      [
        'Été',
        summerC === null
          ? 'Non renseigné'
          : `${fr(summerC, '°C', 1)} dehors (${origin(site.summerTempC)}), ${fr(SUMMER_INDOOR_C, '°C')} dedans`,
      ],
    ],
    rooms: [
      ...rooms.map((room) => [
        room.name,
        fr(room.areaM2, 'm²', 2),
        fr(room.indoorTempC, '°C', 1),
        room.mode === 'classic' ? `G = ${fr(room.coefWm3K, '', 2)}` : 'Par paroi',
        fr(room.lossW, 'W'),
        fr(room.lossW / room.areaM2, ''),
        cooling(room.coolingW),
      ]),
      ['Total', '', '', '', fr(totalLossW(rooms), 'W'), '', cooling(totalW(gains))],
    ],
    charts: [
      { title: 'Où part la chaleur', bars: bars(losses) },
      { title: 'Apports en été (estimation)', bars: bars(gains) },
    ].filter((chart) => chart.bars.length > 0),
    equipment: (await listSets(ctx, projectId)).map(({ set }) => ({
      title: `Matériel ${set.brand}`,
      lines: [
        ...modelIdsOf(set)
          .flatMap((id) => byId.get(id) ?? [])
          .map((model) => dotted(model.reference, describePower(model)).fr),
        ...coverageOf(set, byId, rooms, winterC, need).map(
          (each) =>
            dotted(
              rooms.find(({ id }) => id === each.roomId)?.name ?? 'Logement',
              describeCoverage(each),
              each.flag && FLAG_NAMES[each.flag],
            ).fr,
        ),
        ...set.groups
          .map((group) => reportCharge(group, byId, rooms))
          .flatMap(({ summary, warnings }) => [summary, ...warnings].map((line) => line.fr)),
      ],
    })),
  };
}

export async function getSizingNotePdf(ctx: Context, projectId: string): Promise<OutgoingFile> {
  const note = await getSizingNote(ctx, projectId);
  const { renderSizingNote } = await import('@/documents/pdfs');
  return {
    name: 'note-de-dimensionnement.pdf',
    mimeType: 'application/pdf',
    bytes: await renderSizingNote(note, await getCompany(ctx), ctx.fonts.load),
  };
}
