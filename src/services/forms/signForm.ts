import { isOnboarded } from '@/domain/company';
import { parseOrRefuse } from '@/domain/fields';
import {
  acceptsWork,
  FORMS,
  formSignerSchema,
  type FormSignature,
  type FormSigner,
  type FrozenForm,
  type TypedForm,
} from '@/domain/forms/form';
import { requireReal } from '@/domain/example';
import { Refusal } from '@/domain/refusal';
import { inEachLanguage } from '@/i18n/message';
import { getBlob, putBlob } from '../blobs';
import { getCompany } from '../company/company';
import { now, today, transact, type Context } from '../context';
import { toJson } from '../db/columns';
import { inTurn } from '../issuing/inTurn';
import { peekNumber, takeNumber } from '../numbering';
import { pdfName } from '../pdf';
import type { OutgoingFile } from '../ports';
import { moveProject } from '../projects/projectMoves';
import { getProject, recordEvent } from '../projects/projects';
import { applySheet, installUnits } from '../units/units';
import { getForm, getOpenForm, type StoredForm } from './forms';
import { freezeForm } from './frozenForms';
import { habits } from './prefill';
import { renderFormPdf } from './renderForms';

const text = {
  noCompany: {
    en: 'Fill in your company profile, in Settings, before signing a form.',
    fr: 'Complétez le profil de l’entreprise, dans Réglages, avant de signer.',
  },
  future: {
    en: 'A form cannot be dated after today.',
    fr: 'Ce document ne peut pas être daté après aujourd’hui.',
  },
  changed: {
    en: 'The form changed meanwhile. Read it again first.',
    fr: 'Le document a changé entre-temps. Relisez-le d’abord.',
  },
  noDrawing: { en: 'Both must sign in the box.', fr: 'Chacun doit signer dans le cadre.' },
  signed: { en: 'signed', fr: 'signatures recueillies' },
};

/** What both parties are shown, and therefore what is signed. */
export interface FormOffer {
  stored: StoredForm;
  document: FrozenForm;
  installer: Omit<FormSigner, 'drawing'>;
}

export async function prepareForm(ctx: Context, id: string): Promise<FormOffer> {
  const stored = await getOpenForm(ctx, id);
  requireReal(stored.projectId);
  if (!isOnboarded(await getCompany(ctx))) throw new Refusal(text.noCompany);
  const { kind, typed } = stored.form;
  const form = { kind, typed: { ...typed, date: typed.date.trim() || today(ctx) } } as TypedForm;
  parseOrRefuse<unknown>(FORMS[kind].complete, form.typed);
  const document = await freezeForm(ctx, { ...stored, form });
  if ((document.values.date ?? '') > today(ctx)) throw new Refusal(text.future);
  const { name, role } = await habits.get(ctx);
  return { stored, document, installer: { name, role } };
}

async function followUp(
  tx: Context,
  { form, customerId, projectId, unitId }: StoredForm,
  document: FrozenForm,
  { name, role }: FormSigner,
): Promise<void> {
  const date = document.values.date ?? today(tx);
  let learnt = {};
  if (form.kind === 'intervention') {
    const { certificate, detector, detectorCheckedOn, containers, destination, unit } = form.typed;
    learnt = { certificate, detector, detectorCheckedOn, containers, destination, unit };
  } else if (form.kind === 'contract')
    learnt = { certificate: form.typed.certificate, distributor: form.typed.distributor };
  await habits.set(tx, { ...(await habits.get(tx)), ...learnt, name, role });

  if (document.kind === 'intervention' && unitId) {
    await applySheet(tx, { id: unitId, customerId, projectId }, document.values, date);
    // A repair call on an unknown unit learns it from its first sheet.
    await tx.db
      .updateTable('repairs')
      .set({ unitId })
      .where('projectId', '=', projectId)
      .where('unitId', 'is', null)
      .execute();
  }
  if (!projectId) return;
  await recordEvent(
    tx,
    projectId,
    inEachLanguage(
      (language) =>
        `${FORMS[form.kind].name[language]} ${document.number} · ${text.signed[language]}`,
    ),
  );
  if (!acceptsWork(document)) return;
  await installUnits(tx, projectId, date);
  if (!(await getProject(tx, projectId)).installedAt) await moveProject(tx, projectId, 'installed');
}

/** Numbers and freezes a form with its PDF, all or nothing. It never touches a quote. */
export function signForm(
  ctx: Context,
  { stored, document }: FormOffer,
  signers: Record<'installer' | 'customer', FormSigner>,
): Promise<void> {
  function signatureOf(signer: FormSigner): FormSignature {
    if (signer.drawing.paths.length === 0) throw new Refusal(text.noDrawing);
    return {
      ...parseOrRefuse(formSignerSchema, signer),
      signedAt: now(ctx),
      timeZone: ctx.clock.timeZone(),
    };
  }

  return inTurn(ctx, async () => {
    const { series } = FORMS[document.kind];
    const signedOn = today(ctx);
    const signatures = {
      installer: signatureOf(signers.installer),
      customer: signatureOf(signers.customer),
    };
    const signed = { ...document, signatures, number: await peekNumber(ctx, series, signedOn) };
    const pdf = await renderFormPdf(ctx, signed);
    await transact(ctx, async (tx) => {
      if (toJson((await getOpenForm(tx, stored.id)).form) !== toJson(stored.form))
        throw new Refusal(text.changed);
      if ((await takeNumber(tx, series, signedOn)) !== signed.number)
        throw new Error('The form’s number changed during signing');
      const frozen = {
        number: signed.number,
        date: signed.values.date,
        pdfSha256: await putBlob(tx, pdf),
        snapshot: toJson<FrozenForm>(signed),
      };
      await tx.db.updateTable('forms').set(frozen).where('id', '=', stored.id).execute();
      await followUp(tx, stored, signed, signatures.installer);
    });
  });
}

/** The bytes stored at signing, else the form as it stands. */
export async function getFormPdf(ctx: Context, id: string): Promise<OutgoingFile> {
  const stored = await getForm(ctx, id);
  const document = stored.signed?.document ?? (await freezeForm(ctx, stored));
  return {
    name: pdfName(FORMS[document.kind].name.fr, document.number ?? '', document.buyer.name),
    mimeType: 'application/pdf',
    bytes: await (stored.signed
      ? getBlob(ctx, stored.signed.pdfSha256)
      : renderFormPdf(ctx, document)),
  };
}
