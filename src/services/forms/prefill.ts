import { BLANK_RESERVATION } from '@/domain/forms/acceptance';
import type { AnnexKind, TypedForm } from '@/domain/forms/form';
import {
  BLANK_INTERVENTION,
  type Nature,
  type TypedIntervention,
} from '@/domain/forms/intervention';
import { NEW_UNIT, typedUnit, type UnitDetails } from '@/domain/installedUnit';
import { getCompany } from '../company/company';
import type { Context } from '../context';
import { defineSetting } from '../settings';

type Remembered = Pick<
  TypedIntervention,
  'certificate' | 'detector' | 'detectorCheckedOn' | 'containers' | 'destination' | 'unit'
>;

/** What the installer brings to every job, as on the last form signed. */
export const habits = defineSetting<
  Remembered & { distributor: string; name: string; role: string }
>('formHabits', {
  certificate: '',
  detector: '',
  detectorCheckedOn: '',
  containers: '',
  destination: '',
  unit: 'kg',
  distributor: '',
  name: '',
  role: '',
});

/** It has no date yet: a form may be printed with a quote long before the work. */
export async function prefill(
  ctx: Context,
  kind: AnnexKind,
  unit: UnitDetails | undefined,
  natures: Nature[],
): Promise<TypedForm> {
  if (kind === 'acceptance')
    return {
      kind,
      typed: { date: '', outcome: '', reservations: [BLANK_RESERVATION], reason: '' },
    };
  const { distributor, name, role, ...tools } = await habits.get(ctx);
  const { commissionedOn, lastCheckOn, ...circuit } = typedUnit(unit ?? NEW_UNIT, 'fr');
  const certificate = (await getCompany(ctx)).legal.fluidCertificate || tools.certificate;
  return kind === 'contract'
    ? { kind, typed: { ...circuit, certificate, distributor, date: '' } }
    : { kind, typed: { ...BLANK_INTERVENTION, ...tools, ...circuit, certificate, natures } };
}
