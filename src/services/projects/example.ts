import { NEW_CUSTOMER } from '@/domain/customer';
import { EXAMPLE_ID } from '@/domain/example';
import { kitLines } from '@/domain/library';
import { isPriced } from '@/domain/quoteLine';
import { FIRST_ROOM } from '@/domain/room';
import { getCompany } from '../company/company';
import { transact, type Context } from '../context';
import { createCustomer, deleteCustomer } from '../customers/customers';
import { createSet, quoteSet } from '../equipment/equipmentSets';
import { getProposals } from '../equipment/proposals';
import { kitsFor } from '../library/kits';
import { addToQuote } from '../quotes/addToQuote';
import { getQuote } from '../quotes/quotes';
import { saveRoom } from '../rooms/rooms';
import { listProjects } from './projectList';
import { deleteProject } from './projectMoves';
import { createProject } from './projects';

const ADDRESS = { street: '1 rue de l’Exemple', postcode: '69100', city: 'Villeurbanne' };
const ROOMS = { Séjour: 32, Chambre: 12, Bureau: 10 };

/** A surveyed, sized and quoted home. It uses no document number and counts towards no limit. */
export function loadExample(ctx: Context): Promise<string> {
  return transact(ctx, async (tx) => {
    if (
      !(await tx.db
        .selectFrom('customers')
        .select('id')
        .where('id', '=', EXAMPLE_ID)
        .executeTakeFirst())
    )
      await createCustomer(
        tx,
        { ...NEW_CUSTOMER, name: 'Client exemple', billingAddress: ADDRESS },
        EXAMPLE_ID,
      );
    await createProject(
      tx,
      EXAMPLE_ID,
      {
        title: 'Exemple : climatisation de trois pièces',
        siteAddress: ADDRESS,
        outdoorTempC: null,
      },
      EXAMPLE_ID,
    );
    for (const [name, areaM2] of Object.entries(ROOMS))
      await saveRoom(tx, EXAMPLE_ID, null, { ...FIRST_ROOM, name, areaM2 });

    const [best] = (await getProposals(tx, EXAMPLE_ID, 'wall')).proposals;
    if (best) {
      const { content } = await getQuote(
        tx,
        await quoteSet(tx, await createSet(tx, EXAMPLE_ID, best.set)),
      );
      const units = content.lines
        .filter(isPriced)
        .flatMap(({ modelId, qty }) => (modelId ? [{ modelId, qty }] : []));
      await addToQuote(
        tx,
        EXAMPLE_ID,
        'kits',
        kitLines(await kitsFor(tx, units), (await getCompany(tx)).markupPct),
      );
    }
    return EXAMPLE_ID;
  });
}

/** Its customer goes too, unless they were given another project. */
export async function removeExample(ctx: Context): Promise<void> {
  const projects = await listProjects(ctx, { customerId: EXAMPLE_ID });
  await (projects.length > 1 ? deleteProject(ctx, EXAMPLE_ID) : deleteCustomer(ctx, EXAMPLE_ID));
}
