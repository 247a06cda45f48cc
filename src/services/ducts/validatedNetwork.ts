import { analyse } from '@/domain/ducts/analysis';
import { partsOf, type DuctPart } from '@/domain/ducts/parts';
import { itemLine, type LibraryItem } from '@/domain/library';
import { ZERO, type Cents } from '@/domain/money';
import type { OfferedLine } from '@/domain/quoteLine';
import { Refusal } from '@/domain/refusal';
import { getCompany } from '../company/company';
import { transact, type Context } from '../context';
import { itemSearchText, saveItem, toItem } from '../library/items';
import { readMedia } from '../media/mediaFiles';
import type { OutgoingFile } from '../ports';
import { getParties } from '../projects/parties';
import { addToQuote } from '../quotes/addToQuote';
import { getNetwork, type StoredNetwork } from './networks';

const text = {
  notValidated: { en: 'Validate the network first.', fr: 'Validez d’abord le réseau.' },
};

export interface PricedPart extends DuctPart {
  /** The library's item of the same name. */
  item: LibraryItem | null;
  unitHt: Cents | null;
}

async function getValidated(ctx: Context, id: string): Promise<StoredNetwork> {
  const stored = await getNetwork(ctx, id);
  if (!stored.validated) throw new Refusal(text.notValidated);
  return stored;
}

export async function listParts(ctx: Context, id: string): Promise<PricedPart[]> {
  const parts = partsOf(analyse((await getValidated(ctx, id)).network));
  const keyOf = ({ label }: DuctPart): string => itemSearchText({ label, reference: '' });
  const { markupPct } = await getCompany(ctx);
  const rows = await ctx.db
    .selectFrom('libraryItems')
    .selectAll()
    .where('kind', '=', 'supply')
    .where('searchText', 'in', parts.map(keyOf))
    .execute();
  return parts.map((part) => {
    const row = rows.find(({ searchText }) => searchText === keyOf(part));
    const item = row ? toItem(row) : null;
    return { ...part, item, unitHt: item && itemLine(item, markupPct).unitHt };
  });
}

/**
 * Puts the parts in the quote, whose id it returns, and keeps their prices in the library. A part with
 * no price goes in at zero, marked indicative, so that it is listed before the quote leaves.
 */
export function quoteNetwork(
  ctx: Context,
  id: string,
  prices: readonly (Cents | null)[],
): Promise<string> {
  return transact(ctx, async (tx) => {
    const lines: OfferedLine[] = [];
    for (const [rank, { label, unit, qty, item, unitHt }] of (await listParts(tx, id)).entries()) {
      const sellHt = prices[rank] ?? null;
      const costHt = item?.costHt ?? null;
      if (sellHt !== null && sellHt !== unitHt)
        await saveItem(tx, item?.id ?? null, {
          kind: 'supply',
          label,
          reference: '',
          unit,
          costHt,
          sellHt,
        });
      lines.push({
        kind: 'supply',
        label,
        unit,
        qty,
        unitHt: sellHt ?? ZERO,
        costHt,
        indicative: sellHt === null,
        modelId: null,
      });
    }
    return addToQuote(tx, (await getNetwork(tx, id)).projectId, id, lines);
  });
}

export async function getNetworkPdf(ctx: Context, id: string): Promise<OutgoingFile> {
  const { network, projectId } = await getValidated(ctx, id);
  const plan = network.plan && (await readMedia(ctx, network.plan.id, 'full'));
  const { renderDuctNote } = await import('@/documents/pdfs');
  return {
    name: 'reseau-de-gaines.pdf',
    mimeType: 'application/pdf',
    bytes: await renderDuctNote(network, plan, await getParties(ctx, projectId), ctx.fonts.load),
  };
}
