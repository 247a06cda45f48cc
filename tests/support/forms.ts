import type { Context } from '@/services/context';
import { startForm, getForm, saveForm, type NewForm } from '@/services/forms/forms';
import { prepareForm, signForm } from '@/services/forms/signForm';
import { drawing } from './records';

const formSigners = {
  installer: { name: 'Technicien Exemple', role: 'Frigoriste', drawing },
  customer: { name: 'Hélène Exemple', role: 'Propriétaire', drawing },
};

export const commissioning = {
  equipment: 'Groupe extérieur',
  fluid: 'R32',
  chargeG: '1,8',
  nameplate: true,
  certificate: 'N° 0000001',
  natures: ['commissioning'],
};

/** It uses every box. */
export const fullSheet = {
  ...commissioning,
  serial: 'SN-0001',
  fluid: 'r-410a',
  chargeG: '25',
  permanentDetection: true,
  date: '5/1/27',
  natures: ['maintenance', 'otherCheck', 'other'],
  otherNature: 'Rétrofit',
  virginG: '300 g',
  recycledG: '1,2',
  reclaimedG: '0.5kg',
  treatmentG: '2',
  reuseG: '1,25',
  newFluid: 'R454B',
  leakCheck: 'leaks',
  leaks: [
    { place: 'Raccord flare 3/8" <liquide> & vanne', repaired: true },
    { place: 'Brasure du détendeur', repaired: false },
    { place: 'Échangeur, ΔT anormal 🙂', repaired: true },
  ],
  detector: 'Détecteur D-12',
  detectorCheckedOn: '03/11/2026',
  containers: 'B-001, B-002',
  bsff: 'FF-20270105-EXEMPLE01',
  destination: 'Traitement Exemple, SIRET 000 000 026 00000, 1 route Exemple, 69000 Lyon',
  notes: 'Retour prévu pour la seconde fuite.',
};

export async function fillForm(ctx: Context, id: string, values: object) {
  const { form } = await getForm(ctx, id);
  await saveForm(ctx, id, { ...form, typed: { ...form.typed, ...values } } as typeof form);
  return id;
}

export async function seedForm(ctx: Context, start: Partial<NewForm>, values: object) {
  return fillForm(
    ctx,
    await startForm(ctx, { kind: 'intervention', projectId: null, unitId: null, ...start }),
    values,
  );
}

export async function signBoth(ctx: Context, id: string) {
  await signForm(ctx, await prepareForm(ctx, id), formSigners);
  return id;
}
