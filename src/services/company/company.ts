import { NEW_COMPANY } from '@/domain/company';
import { defineSetting } from '../settings';

export const { get: getCompany, set: saveCompany } = defineSetting('company', NEW_COMPANY);

/** The user may look around first: only a quote needs the profile. */
export const onboarding = defineSetting('onboarding', { postponed: false });
