// Writes example documents through the real services, each invoice with its XML beside it.
import { fullSheet, seedForm, signBoth } from '@tests/support/forms';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { CustomerDetails } from '@/domain/customer';
import { ANNEX_KINDS } from '@/domain/forms/form';
import { consentsFor } from '@/domain/legal/consents';
import { eurosToCents } from '@/domain/money';
import type { QuoteContent } from '@/domain/quote';
import type { QuoteLine } from '@/domain/quoteLine';
import { createPorts } from '@/platform/ports.node';
import { saveCompany } from '@/services/company/company';
import { found } from '@/services/found';
import { creditInvoice } from '@/services/invoices/creditNotes';
import { getInvoicePdf } from '@/services/invoices/invoices';
import { issueBalance } from '@/services/invoices/quoteInvoicing';
import { openContext } from '@/services/openContext';
import { moveProject } from '@/services/projects/projectMoves';
import { getQuotePdf } from '@/services/quotes/quoteCopies';
import { prepareOffer, signQuote } from '@/services/signing/signQuote';
import { business, drawing, fullCompany, line, seedQuote } from '@tests/support/records';

const job: QuoteLine[] = [
  { id: 'equipment', kind: 'section', label: 'Matériel' },
  line('1677', { kind: 'equipment', label: 'Groupe extérieur multisplit' }),
  line('416', { kind: 'equipment', label: 'Unité murale', qty: '3', discountPct: '5' }),
  { id: 'fitting', kind: 'section', label: 'Installation' },
  line('58.33', {
    kind: 'labour',
    label: 'Pose et mise en service',
    qty: '12.5',
    unit: 'h',
    vatRate: '10',
  }),
  { id: 'remark', kind: 'text', label: 'Alimentation électrique à la charge du client.' },
];
const untaxed = [line('900', { kind: 'labour', vatRate: '0' })];
const long = Array.from({ length: 200 }, (_, n) =>
  line(`${n}.95`, {
    label: `Liaison 1/4" & 3/8" <5 m\nΔT cœur 🙂 漢 \u0007${n}`,
    vatRate: n % 2 ? '10' : '20',
  }),
);

async function writeSamples(folder: string, device: string): Promise<void> {
  const ctx = await openContext(createPorts(device));
  await saveCompany(ctx, fullCompany);

  async function signed(
    content: Partial<QuoteContent>,
    customer?: Partial<CustomerDetails>,
  ): Promise<{ quoteId: string; invoiceId: string }> {
    const { quoteId, projectId } = await seedQuote(
      ctx,
      { lines: job, waste: '10 kg d’emballages, triés et emportés, sans frais.', ...content },
      customer,
    );
    const offer = await prepareOffer(ctx, quoteId);
    const invoiceId = await signQuote(ctx, offer, {
      name: offer.document.buyer.name,
      drawing,
      consents: consentsFor(offer.document).map(({ key }) => key),
    });
    await moveProject(ctx, projectId, 'closed');
    return { quoteId, invoiceId };
  }

  async function write(name: string, invoiceId: string): Promise<void> {
    const { bytes } = await getInvoicePdf(ctx, invoiceId);
    writeFileSync(join(folder, `invoice-${name}.pdf`), bytes);
    const reading = getDocument({ data: bytes, verbosity: 0 });
    writeFileSync(
      join(folder, `invoice-${name}.xml`),
      found((await (await reading.promise).getAttachmentContent('factur-x.xml')) ?? undefined),
    );
    await reading.destroy();
  }

  const annexed = await seedQuote(ctx, { lines: job, annexes: ANNEX_KINDS });
  await signBoth(
    ctx,
    await seedForm(ctx, { projectId: annexed.projectId }, { ...fullSheet, date: '' }),
  );
  await seedForm(
    ctx,
    { projectId: annexed.projectId, kind: 'contract' },
    {
      equipment: 'Groupe extérieur',
      fluid: 'R32',
      chargeG: '1,8',
      distributor: 'Grossiste Exemple, 3 rue Exemple, 69002 Lyon',
    },
  );
  await seedForm(
    ctx,
    { projectId: annexed.projectId, kind: 'acceptance' },
    {
      outcome: 'reserved',
      reservations: [{ text: 'Goulotte à repeindre', deadline: '01/02/2099', photoIds: [] }],
    },
  );
  writeFileSync(join(folder, 'quote-annexes.pdf'), (await getQuotePdf(ctx, annexed.quoteId)).bytes);

  const home = await signed({});
  writeFileSync(join(folder, 'quote-home.pdf'), (await getQuotePdf(ctx, home.quoteId)).bytes);
  await write('consumer', home.invoiceId);
  await write('credit', await creditInvoice(ctx, home.invoiceId));
  await write('business', (await signed({ orderNo: 'BC-12' }, business)).invoiceId);
  const deposit = await signed(
    { deposit: { kind: 'percent', percent: '30' }, discountHt: eurosToCents('50') },
    business,
  );
  await write('deposit', deposit.invoiceId);
  await write(
    'deposit-credit',
    await creditInvoice(ctx, deposit.invoiceId, { bases: { '20': eurosToCents('100') } }),
  );
  await write('balance', await issueBalance(ctx, deposit.quoteId));
  await write(
    'reverse-charge',
    (await signed({ vatTreatment: 'reverseCharge', lines: untaxed }, business)).invoiceId,
  );
  const reductions = {
    discountHt: eurosToCents('100'),
    subsidies: [{ label: 'Prime CEE', amount: eurosToCents('450') }],
  };
  await write(
    'discount',
    (await signed({ ...reductions, lines: [...job, line('-150', { label: 'Geste commercial' })] }))
      .invoiceId,
  );
  await write('long', (await signed({ lines: long })).invoiceId);
  await write(
    'no-siren',
    (await signed({}, { ...business, regNo: '', vatNo: '', email: '' })).invoiceId,
  );
  await write('no-email', (await signed({}, { email: '' })).invoiceId);
  await saveCompany(ctx, { ...fullCompany, vatRegime: 'franchise', vatNo: '' });
  await write('franchise', (await signed({ lines: untaxed })).invoiceId);
  await saveCompany(ctx, { ...fullCompany, vatRegime: 'none', vatNo: '' });
  await write('no-vat', (await signed({ lines: untaxed })).invoiceId);
  await saveCompany(ctx, {
    ...fullCompany,
    vatRegime: 'overseas',
    legal: { ...fullCompany.legal, vatOnDebits: true },
  });
  await write(
    'overseas',
    (await signed({ lines: [line('900', { vatRate: '8.5' }), line('100', { vatRate: '2.1' })] }))
      .invoiceId,
  );
  await ctx.db.destroy();
}

if (!process.argv[2]) {
  console.error('usage: npm run -s samples -- FOLDER');
  process.exit(2);
}
const folder = resolve(process.env.INIT_CWD ?? '', process.argv[2]);
const device = mkdtempSync(join(tmpdir(), 'hvac-samples-'));
mkdirSync(folder, { recursive: true });
void writeSamples(folder, device).finally(() => rmSync(device, { recursive: true }));
