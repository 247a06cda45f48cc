import { autoSize } from '@/domain/ducts/autoSize';
import { link, place, withNode, withPlan } from '@/domain/ducts/editing';
import { EMPTY_NETWORK } from '@/domain/ducts/network';
import { newGroup } from '@/domain/equipmentSet';
import { NEW_UNIT } from '@/domain/installedUnit';
import { eurosToCents } from '@/domain/money';
import { FIRST_ROOM } from '@/domain/room';
import { getCatalogue } from '@/services/catalogue/catalogue';
import { saveCompany } from '@/services/company/company';
import { pickLogo } from '@/services/company/logo';
import { today, type Context } from '@/services/context';
import {
  createNetwork,
  getNetworkFile,
  saveNetwork,
  validateNetwork,
} from '@/services/ducts/networks';
import { createSet, quoteSet } from '@/services/equipment/equipmentSets';
import { creditInvoice } from '@/services/invoices/creditNotes';
import { createInvoiceDraft } from '@/services/invoices/invoiceDrafts';
import { addMedia, saveCaption } from '@/services/media/media';
import { settle } from '@/services/payments/payments';
import { markSent } from '@/services/quotes/quoteMoves';
import { createQuote, getQuote, saveQuote } from '@/services/quotes/quotes';
import { startRepair } from '@/services/repairs/repairs';
import { saveNeed, saveRoom } from '@/services/rooms/rooms';
import { saveUnit } from '@/services/units/units';
import { commissioning, seedForm, signBoth } from './forms';
import { picture } from './pictures';
import { fullCompany, line, seedProject } from './records';
import { sign } from './signed';

/** One of each kind of record. */
export async function seedEverything(ctx: Context) {
  await saveCompany(ctx, { ...fullCompany, logoSha256: await pickLogo(ctx, 'library') });
  const { customerId, projectId } = await seedProject(ctx);
  await saveNeed(ctx, projectId, 'both');
  for (const [name, areaM2] of [
    ['Séjour', 24],
    ['Chambre', 12],
  ] as const)
    await saveRoom(ctx, projectId, null, { ...FIRST_ROOM, name, areaM2 });

  const { models } = await getCatalogue(ctx);
  const [outdoor = '', ...indoor] = ['3MXM52A8', 'FBA35A9', 'FTXM20A'].map(
    (reference) => models.find((model) => model.reference === reference)?.id ?? '',
  );
  const setId = await createSet(ctx, projectId, {
    brand: 'Daikin',
    groups: [
      newGroup(
        outdoor,
        indoor.map((modelId) => ({ modelId, roomId: null })),
      ),
    ],
  });

  const photo = await addMedia(ctx, projectId, 'photo', picture);
  await saveCaption(ctx, photo.id, 'Façade nord');
  await addMedia(ctx, projectId, 'sketch', picture);
  await createNetwork(
    ctx,
    projectId,
    withPlan(EMPTY_NETWORK, await addMedia(ctx, projectId, 'plan', picture)),
  );
  const networkId = await createNetwork(ctx, projectId);
  const {
    rooms,
    units: [unit = EMPTY_NETWORK.unit],
  } = await getNetworkFile(ctx, networkId);
  let network = { ...EMPTY_NETWORK, unit: { ...unit, availablePa: 60 } } as typeof EMPTY_NETWORK;
  for (const [kind, from, x, y] of [
    ['unit', 0, 200, 160],
    ['junction', 0, 200, 320],
    ['supply', 1, 30, 400],
    ['supply', 1, 370, 400],
    ['return', 0, 200, 0],
  ] as const) {
    const [placed, id] = place(network, kind, { x, y });
    network = withNode(link(placed, from, id), id, { room: rooms[id - 2] ?? null });
  }
  await saveNetwork(ctx, networkId, autoSize(network));
  await validateNetwork(ctx, networkId);

  const quoteId = await quoteSet(ctx, setId);
  await saveQuote(ctx, quoteId, {
    ...(await getQuote(ctx, quoteId)).content,
    deposit: { kind: 'percent', percent: '30' },
    annexes: ['intervention'],
  });
  await markSent(ctx, quoteId);
  const invoiceId = await sign(ctx, quoteId);
  await settle(ctx, invoiceId, {
    date: today(ctx),
    means: 'transfer',
    amount: eurosToCents('200'),
  });
  await creditInvoice(ctx, invoiceId, { bases: { '20': eurosToCents('50') } });
  const draftId = await createQuote(ctx, projectId, {
    lines: [line('450', { label: 'Travaux en plus', indicative: true })],
  });
  const invoiceDraftId = await createInvoiceDraft(ctx, projectId);

  await signBoth(ctx, await seedForm(ctx, { projectId }, { ...commissioning, virginG: '120 g' }));
  const reservations = [
    { text: 'Goulotte à repeindre', deadline: '01/02/2099', photoIds: [photo.id] },
  ];
  await signBoth(
    ctx,
    await seedForm(ctx, { kind: 'acceptance', projectId }, { outcome: 'reserved', reservations }),
  );
  await seedForm(
    ctx,
    { kind: 'contract', projectId },
    {
      equipment: 'Groupe extérieur',
      fluid: 'R32',
      chargeG: '1,8',
      distributor: 'Grossiste Exemple',
    },
  );
  const unitId = await saveUnit(ctx, customerId, null, {
    ...NEW_UNIT,
    equipment: 'Groupe de l’atelier',
    fluid: 'R410A',
    chargeG: 3000,
    commissionedOn: '2020-06-01',
  });
  await startRepair(ctx, customerId, unitId);
  return { customerId, projectId, quoteId, draftId, invoiceId, invoiceDraftId, networkId };
}
