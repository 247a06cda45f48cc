import type { ModelType } from '@/domain/catalogueModel';
import { checkSet } from '@/domain/compatibility';
import { coverageOf, type Need } from '@/domain/coverage';
import { MAX_SLOTS, modelIdsOf } from '@/domain/equipmentSet';
import { licenceAllows, WITHOUT_PRO } from '@/domain/licence';
import { proposeSystems, type Brief, type Proposal } from '@/domain/proposal';
import type { Message } from '@/i18n/message';
import { getCatalogue } from '../catalogue/catalogue';
import type { Context } from '../context';
import { getLicenceStatus } from '../licence/licence';
import { getStudy } from '../rooms/rooms';

const SHOWN = 3;

const text = {
  noRooms: {
    en: 'Enter the rooms first: a system is proposed from their needs.',
    fr: 'Saisissez d’abord les pièces : la proposition part de leurs besoins.',
  },
  noSummer: {
    en: 'Enter the summer temperature, under Rooms, to size the cooling.',
    fr: 'Saisissez la température d’été, dans l’onglet Pièces, pour dimensionner le froid.',
  },
  needsPro: {
    en: 'What fits these rooms needs Pro: more units, or another brand.',
    fr: 'Ce qui convient à ces pièces demande Pro : plus d’unités, ou une autre marque.',
  },
  tooLarge: {
    en: 'No unit of this type covers every room at the design temperature. Try another type, or split the largest room.',
    fr: 'Aucun matériel de ce type ne couvre toutes les pièces à la température de base. Essayez un autre type, ou scindez la plus grande pièce.',
  },
};

export interface ComparedProposal extends Proposal {
  references: string[];
  indicative: boolean;
  ratioPct: number | null;
  /** Of the room that is served least well. */
  cover: number;
  scop: number | null;
  seer: number | null;
}

/** The best three systems that the licence allows, or why there is none. */
export async function getProposals(
  ctx: Context,
  projectId: string,
  unitType: ModelType,
): Promise<{ need: Need; proposals: ComparedProposal[]; why: Message | null }> {
  const { rooms, winterC, summerC, need } = await getStudy(ctx, projectId);
  if (rooms.length === 0 || winterC === null) return { need, proposals: [], why: text.noRooms };
  if (summerC === null && need !== 'heating') return { need, proposals: [], why: text.noSummer };
  const { models, byId } = await getCatalogue(ctx);
  const pro = licenceAllows(await getLicenceStatus(ctx), { need: 'proBrand' });
  const unlimited: Brief = {
    loads: rooms,
    winterC,
    need,
    unitType,
    maxOutdoor: Infinity,
    maxIndoor: MAX_SLOTS,
  };
  const allowed = pro
    ? unlimited
    : { ...unlimited, maxOutdoor: WITHOUT_PRO.outdoorUnits, maxIndoor: WITHOUT_PRO.indoorUnits };
  const best = proposeSystems(
    models.filter(({ proOnly }) => pro || !proOnly),
    allowed,
  ).slice(0, SHOWN);
  if (best.length === 0)
    return {
      need,
      proposals: [],
      why: !pro && proposeSystems(models, unlimited).length > 0 ? text.needsPro : text.tooLarge,
    };
  const proposals = best.map((proposal) => {
    const units = modelIdsOf(proposal.set).flatMap((id) => byId.get(id) ?? []);
    const rated = units[0]?.type === 'multi' ? units.slice(0, 1) : units;
    const lowest = (figure: 'scop' | 'seer'): number | null =>
      rated.flatMap((unit) => unit[figure] ?? []).sort((a, b) => a - b)[0] ?? null;
    return {
      ...proposal,
      references: units.map(({ reference }) => reference),
      indicative: units.some(({ price }) => price.indicative),
      ratioPct: checkSet(proposal.set, byId).ratioPct,
      cover: Math.min(
        ...coverageOf(proposal.set, byId, rooms, winterC, need).map(({ cover }) => cover),
      ),
      scop: lowest('scop'),
      seer: lowest('seer'),
    };
  });
  return { need, proposals, why: null };
}
