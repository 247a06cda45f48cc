import { NEW_COMPANY } from '@/domain/company';
import { defineSetting } from '../settings';

export const { get: getCompany, set: saveCompany } = defineSetting('company', NEW_COMPANY);
