import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { leakRuleOf, tCo2eOf } from '@/domain/fluids';
import { BLANK_INTERVENTION, doubtsAbout, interventionSchema } from '@/domain/forms/intervention';
import { NEW_UNIT } from '@/domain/installedUnit';
import { massField } from '@/domain/mass';
import { createFilePicker } from '@/platform/filePicker.node';
import { openDevice } from '@tests/support/device';
import { commissioning, fillForm, fullSheet, seedForm, signBoth } from '@tests/support/forms';
import { pdfPages, pdfText } from '@tests/support/pdfText';
import { line, seedProject, seedQuote } from '@tests/support/records';
import { seedSigned, sign } from '@tests/support/signed';
import { getCatalogue } from '../catalogue/catalogue';
import { deleteCustomer } from '../customers/customers';
import { getInvoice } from '../invoices/invoices';
import { getInvoicing, issueBalance } from '../invoices/quoteInvoicing';
import { deleteProject } from '../projects/projectMoves';
import { getProject } from '../projects/projects';
import { getQuotePdf } from '../quotes/quoteCopies';
import { createQuote } from '../quotes/quotes';
import { getRepair, startRepair } from '../repairs/repairs';
import { listChecksDue, listProjectUnits, listUnits, saveUnit } from '../units/units';
import { exportFluidTotals } from './fluidBalance';
import { findForms, listAnnexes } from './formLists';
import { getForm } from './forms';
import { pickBlank } from './officialBlank';
import { listReservations, startLifting } from './reservations';
import { getFormPdf, prepareForm } from './signForm';

test.each([
  ['R32', 7400, null, null],
  ['R32', 7410, 12, 24],
  ['R410A', 2390, null, null],
  ['R410A', 2400, 12, 24],
  ['R32', 74_074, 12, 24],
  ['R32', 74_075, 6, 12],
  ['R32', 740_740, 6, 12],
  ['R32', 740_741, 3, 6],
  ['R22', 1999, null, null],
  ['R22', 2000, 12, 12],
  ['R22', 29_999, 12, 12],
  ['R22', 30_000, 6, 6],
  ['R22', 299_999, 6, 6],
  ['R22', 300_000, 3, 3],
  ['R1234ze', 999, null, null],
  ['R1234ze', 1000, 12, 24],
  ['R1234ze', 9999, 12, 24],
  ['R1234ze', 10_000, 6, 12],
  ['R1234ze', 99_999, 6, 12],
  ['R1234ze', 100_000, 3, 6],
  ['R454B', 1000, 12, 24],
  ['R290', 500_000, null, null],
])(
  '%s, %i g: a check every %s months, or %s with detection',
  (fluid, chargeG, without, withDetection) => {
    const months = (permanentDetection) =>
      leakRuleOf({ fluid, gwp: null, chargeG, permanentDetection })?.months ?? null;
    expect([months(false), months(true)]).toEqual([without, withDetection]);
  },
);

test('a tonnage just under a threshold does not read as that threshold', () => {
  expect([7407, 7408].map((chargeG) => tCo2eOf({ fluid: 'R32', gwp: null, chargeG }))).toEqual([
    4.999, 5,
  ]);
});

test('quantities take g or kg, and unlikely ones are questioned', () => {
  expect(
    ['0,3', '300 g', '300G', '.3 Kg', '300gr', ''].map((typed) => massField('kg').parse(typed)),
  ).toEqual([300, 300, 300, 300, 300, null]);
  expect(massField('g').parse('1 200')).toBe(1200);
  expect(massField('g').safeParse('1,200').success).toBe(false);
  const doubts = (values) =>
    doubtsAbout(
      interventionSchema.parse({ ...BLANK_INTERVENTION, ...commissioning, ...values }),
    ).map(({ en }) => en);
  expect(doubts({ virginG: '1,8', treatmentG: '1,8' })).toEqual([]);
  expect(doubts({ virginG: '300' })).toEqual([
    expect.stringMatching(/^300\skg charged is more than the 1.8\skg/),
  ]);
  expect(doubts({ reuseG: '1,801' })).toEqual([expect.stringContaining('recovered is more')]);
  expect(
    doubts({ virginG: '0,1', leakCheck: 'leaks', leaks: [{ place: 'Vanne', repaired: false }] }),
  ).toEqual([expect.stringContaining('still to be repaired')]);
});

test('a sheet is drawn on one page with its fourteen boxes, then frozen', async () => {
  const { ctx } = await openDevice();
  const { projectId, customerId } = await seedProject(ctx);
  const id = await signBoth(ctx, await seedForm(ctx, { projectId }, fullSheet));
  const pages = await pdfPages((await getFormPdf(ctx, id)).bytes);
  expect(pages).toHaveLength(1);
  for (let box = 1; box <= 14; box++) expect(pages[0]).toContain(`[${box}]`);
  for (const words of [
    'FI-2027-0001',
    'pas l’imprimé officiel',
    'CO2 : 52,2 t',
    '(A+B+C) : 2 kg',
    '(D+E) : 3,25 kg',
    'X 50 à moins de 500',
    'X UN 1078',
    '3/8" <liquide> & vanne',
  ])
    expect(pages[0]).toContain(words);

  await expect(fillForm(ctx, id, { notes: '' })).rejects.toThrow('can no longer change');
  await expect(ctx.db.updateTable('forms').set({ date: '2020-01-01' }).execute()).rejects.toThrow(
    'frozen',
  );
  await expect(deleteProject(ctx, projectId)).rejects.toThrow('signed document');
  await expect(deleteCustomer(ctx, customerId)).rejects.toThrow('signed form');
  const { form } = await getForm(ctx, await seedForm(ctx, { projectId }, {}));
  expect(form.typed).toMatchObject({
    detector: 'Détecteur D-12',
    containers: 'B-001, B-002',
    certificate: 'N° 0000001',
    notes: '',
  });
  expect(
    new TextDecoder()
      .decode((await exportFluidTotals(ctx, 2027)).bytes)
      .split('\r\n')
      .slice(1),
  ).toEqual(['2027;R410A;0;0;0;0;3,25;2;1,25', '2027;R454B;2;0,3;1,2;0,5;0;0;0']);
});

test('an incomplete or post-dated sheet prints as it stands, but cannot be signed', async () => {
  const { ctx } = await openDevice();
  const id = await seedForm(ctx, await seedProject(ctx), {
    ...commissioning,
    nameplate: false,
    virginG: 'un peu',
    detectorCheckedOn: '31/2',
  });
  expect(await pdfText((await getFormPdf(ctx, id)).bytes)).toMatch(
    /Non signé.*Charge totale : 1,8 kg/,
  );
  await fillForm(ctx, id, { virginG: '', detectorCheckedOn: '' });
  await expect(prepareForm(ctx, id)).rejects.toThrow('nameplate');
  await fillForm(ctx, id, { nameplate: true, date: '7/1/2027' });
  await expect(prepareForm(ctx, id)).rejects.toThrow('after today');
});

test('forms completed after the signature, and after the trial, leave the signed quote’s bytes unchanged', async () => {
  const { ctx, setTime } = await openDevice({ licence: 'trial' });
  const outdoor = (await getCatalogue(ctx)).models.find(
    ({ reference }) => reference === '3MXM52A8',
  );
  const annexes = ['intervention', 'contract', 'acceptance'] as const;
  const { quoteId, projectId, customerId } = await seedQuote(ctx, {
    annexes,
    lines: [line('2000', { modelId: outdoor.id, qty: '2' })],
    deposit: { kind: 'percent', percent: '30' },
  });
  await sign(ctx, quoteId);
  const { bytes } = await getQuotePdf(ctx, quoteId);
  expect(
    (await pdfText(bytes)).match(/FICHE D’INTERVENTION|CONTRAT D’ASSEMBLAGE|PROCÈS-VERBAL/g),
  ).toHaveLength(5);

  setTime('2027-03-01T09:00:00Z');
  const [{ unitId }] = await listAnnexes(ctx, projectId, null, ['intervention']);
  await signBoth(
    ctx,
    await seedForm(
      ctx,
      { projectId, unitId },
      { nameplate: true, certificate: '1', serial: 'SN-1', chargeG: '2,1' },
    ),
  );
  const reservations = ['Goulotte', 'Condensats'].map((text) => ({
    text,
    deadline: '15/03/2027',
    photoIds: ['deleted'],
  }));
  const report = await signBoth(
    ctx,
    await seedForm(ctx, { kind: 'acceptance', projectId }, { outcome: 'reserved', reservations }),
  );
  expect((await getQuotePdf(ctx, quoteId)).bytes).toEqual(bytes);

  expect((await getProject(ctx, projectId)).status).toBe('installed');
  expect((await getInvoicing(ctx, quoteId)).balance.totalHt).toBe(280_000);
  expect(await listUnits(ctx, customerId)).toMatchObject([
    {
      id: unitId,
      equipment: 'Daikin 3MXM52A8',
      serial: 'SN-1',
      fluid: 'R32',
      chargeG: 2100,
      commissionedOn: '2027-03-01',
    },
    { serial: '', commissionedOn: '2027-03-01' },
  ]);

  const lifting = await startLifting(ctx, report);
  await expect(prepareForm(ctx, lifting)).rejects.toThrow('at least one');
  await signBoth(
    ctx,
    await fillForm(ctx, lifting, { reservations: [{ rank: 1, text: 'Condensats', lifted: true }] }),
  );
  expect((await listReservations(ctx, report)).map(({ liftedOn }) => liftedOn)).toEqual([
    null,
    '2027-03-01',
  ]);
});

test('a refused acceptance leaves the project won', async () => {
  const { ctx } = await openDevice();
  const { projectId } = await seedSigned(ctx);
  await signBoth(
    ctx,
    await seedForm(
      ctx,
      { kind: 'acceptance', projectId },
      { outcome: 'refused', reason: 'Ne démarre pas' },
    ),
  );
  expect((await getProject(ctx, projectId)).status).toBe('won');
});

test('a leak check falls due, and a sheet with no project or a dismantling clears it', async () => {
  const { ctx, setTime } = await openDevice();
  const { customerId } = await seedProject(ctx);
  const unitId = await saveUnit(ctx, customerId, null, {
    ...NEW_UNIT,
    equipment: 'Groupe',
    fluid: 'R410A',
    chargeG: 3000,
    commissionedOn: '2026-03-01',
  });
  const due = async () => (await listChecksDue(ctx, 9)).map(({ nextCheckOn }) => nextCheckOn);
  expect(await due()).toEqual([]);
  setTime('2027-02-10T09:00:00Z');
  expect(await due()).toEqual(['2027-03-01']);
  await signBoth(
    ctx,
    await seedForm(ctx, { unitId }, { nameplate: true, certificate: '1', leakCheck: 'tight' }),
  );
  expect(await due()).toEqual([]);
  setTime('2028-02-11T09:00:00Z');
  expect(await due()).toEqual(['2028-02-10']);
  await signBoth(
    ctx,
    await seedForm(ctx, { unitId }, { nameplate: true, natures: ['dismantling'] }),
  );
  expect(await due()).toEqual([]);
});

test('a file that is not the official blank is refused by name', async () => {
  const { ctx, folder } = await openDevice();
  const { bytes } = await getQuotePdf(ctx, (await seedQuote(ctx)).quoteId);
  for (const [name, content] of [
    ['devis.pdf', bytes],
    ['notes.txt', 'Cerfa'],
  ] as const) {
    writeFileSync(join(folder, name), content);
    await expect(
      pickBlank({ ...ctx, filePicker: createFilePicker(join(folder, name)) }),
    ).rejects.toThrow(`“${name}” is not the blank`);
  }
});

test('a form or a repair call that was begun is taken up again, until something in it is signed', async () => {
  const { ctx } = await openDevice();
  const { customerId } = await seedProject(ctx);
  const projectId = await startRepair(ctx, customerId, null);
  expect(await startRepair(ctx, customerId, null)).toBe(projectId);
  await signBoth(ctx, await seedForm(ctx, { projectId }, commissioning));
  const { id: unitId, equipment } = (await getRepair(ctx, projectId)).unit;
  expect(equipment).toBe('Groupe extérieur');
  expect(await startRepair(ctx, customerId, unitId)).not.toBe(projectId);

  const sheet = await seedForm(ctx, { projectId, unitId }, commissioning);
  expect(await seedForm(ctx, { projectId, unitId }, {})).toBe(sheet);
  await signBoth(ctx, sheet);
  expect(await seedForm(ctx, { projectId, unitId }, {})).not.toBe(sheet);
  expect(await listUnits(ctx, customerId)).toHaveLength(1);
  const found = async (search) =>
    (await findForms(ctx, { search, limit: 9 })).map(({ number }) => number).sort();
  expect(await found('fi-2027-0002')).toEqual(['FI-2027-0002']);
  expect(await found('HELENE')).toEqual(['FI-2027-0001', 'FI-2027-0002', null]);
  expect(await found('pv')).toEqual([]);
});

test('a report signed late dates the units and the balance, and a second one installs the extra work', async () => {
  const { ctx, setTime } = await openDevice();
  const { models } = await getCatalogue(ctx);
  const lines = (reference) => [
    line('2000', { modelId: models.find((model) => model.reference === reference).id }),
  ];
  const deposit = { kind: 'percent', percent: '30' };
  const { quoteId, projectId, customerId } = await seedSigned(ctx, {
    lines: lines('3MXM52A8'),
    deposit,
  });
  const accept = async (date) =>
    signBoth(
      ctx,
      await seedForm(ctx, { kind: 'acceptance', projectId }, { outcome: 'accepted', date }),
    );
  const old = await saveUnit(ctx, customerId, null, { ...NEW_UNIT, equipment: 'Ancien groupe' });
  const choices = async () =>
    (await listProjectUnits(ctx, projectId)).map(({ equipment }) => equipment);
  expect(await choices()).toEqual(['Daikin 3MXM52A8', 'Ancien groupe']);
  await signBoth(
    ctx,
    await seedForm(ctx, { projectId, unitId: old }, { ...commissioning, natures: ['dismantling'] }),
  );
  expect(await choices()).toEqual(['Daikin 3MXM52A8']);

  setTime('2027-03-01T09:00:00Z');
  await accept('20/02/2027');
  await sign(ctx, await createQuote(ctx, projectId, { lines: lines('RXP20N9') }));
  await accept('');
  expect(await listUnits(ctx, customerId)).toMatchObject([
    { dismantledOn: '2027-01-06' },
    { equipment: 'Daikin 3MXM52A8', commissionedOn: '2027-02-20' },
    { equipment: 'Daikin RXP20N9', commissionedOn: '2027-03-01' },
  ]);
  expect((await getInvoice(ctx, await issueBalance(ctx, quoteId))).document).toMatchObject({
    issueDate: '2027-03-01',
    completionDate: '2027-02-20',
  });
});
