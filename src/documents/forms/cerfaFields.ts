// What goes in each field of Cerfa 15497*04, by the official blank's own names. Both drawings read it.
import { addressOnOneLine, type Address } from '@/domain/address';
import { leakRuleOf, tCo2eOf } from '@/domain/fluids';
import type { FrozenFormOf } from '@/domain/forms/form';
import type { Nature } from '@/domain/forms/intervention';
import { describeRegNo } from '@/domain/identifiers';
import { keysOf } from '@/domain/keys';
import { formatDate, formatNumber } from '@/i18n/format';

export type CerfaFields = Record<string, string | boolean>;

export const NATURE_FIELDS: Record<Nature, string> = {
  assembly: 'Case_Assemblage',
  commissioning: 'Case_MiseService',
  modification: 'Case_Modif',
  maintenance: 'Case_Maintenance',
  periodicCheck: 'Case_CtrlPerio',
  otherCheck: 'Case_CtrlNonPerio',
  dismantling: 'Case_Demantel',
  other: 'Case_Autre',
};

export const kilograms = (grams: number | null): string =>
  grams ? formatNumber(grams / 1000, 'fr', 3) : '';

function describeParty({ name, regNo }: { name: string; regNo: string }, address: Address): string {
  return [name, addressOnOneLine(address), regNo && describeRegNo(regNo)]
    .filter(Boolean)
    .join('\n');
}

export function describeEquipment({
  equipment,
  serial,
}: {
  equipment: string;
  serial: string;
}): string {
  return [equipment, serial && `n° de série ${serial}`].filter(Boolean).join(', ');
}

export function cerfaFields({
  number,
  seller,
  buyer,
  siteAddress,
  values: sheet,
  signatures,
}: FrozenFormOf<'intervention'>): CerfaFields {
  const rule = leakRuleOf(sheet);
  const tCo2e = tCo2eOf(sheet);
  const checked = sheet.leakCheck !== 'none';
  const [year = '', month = '', day = ''] = (checked && sheet.detectorCheckedOn?.split('-')) || [];
  // Boxes 12 and 13 stay empty without waste.
  const waste = sheet.treatmentG > 0 ? sheet.waste : null;
  const date = formatDate(sheet.date ?? '');
  const site = addressOnOneLine(siteAddress);
  const fields: CerfaFields = {
    Fiche_no: number ?? '',
    Operateur: describeParty(seller, seller.address),
    Attestation_no: sheet.certificate,
    Detenteur: describeParty(
      { ...buyer, regNo: buyer.type === 'company' ? buyer.regNo : '' },
      buyer.billingAddress,
    ),
    Equipement_ID: [
      describeEquipment(sheet),
      site !== addressOnOneLine(buyer.billingAddress) && site,
    ]
      .filter(Boolean)
      .join(', '),
    // The form prints the "R-" itself.
    Equipement_Fluide: sheet.fluid.replace(/^R(?=\d)/, ''),
    Equipement_Charge: kilograms(sheet.chargeG),
    Equipement_teqCO2: tCo2e === null ? '' : formatNumber(tCo2e, 'fr', 3),
    Autre: sheet.natures.includes('other') ? sheet.otherNature : '',
    Detecteur_ID: checked ? sheet.detector : '',
    Controle_Jour: day,
    Controle_Mois: month,
    Controle_Annee: year,
    Bouton_Oui: sheet.permanentDetection ? '1' : '2',
    Case_Fuite_Oui: sheet.leakCheck === 'leaks',
    Case_Fuite_Non: sheet.leakCheck === 'tight',
    '11_Quantite': kilograms(sheet.chargedG),
    '11_QA': kilograms(sheet.virginG),
    '11_Denom': sheet.chargedG > 0 ? sheet.newFluid : '',
    '11_QB': kilograms(sheet.recycledG),
    '11_QC': kilograms(sheet.reclaimedG),
    '11_QDE': kilograms(sheet.recoveredG),
    '11_QD': kilograms(sheet.treatmentG),
    '11_BSFF': waste === null ? '' : sheet.bsff,
    '11_QE': kilograms(sheet.reuseG),
    '11_Contenant_ID': sheet.recoveredG > 0 ? sheet.containers : '',
    Case_12_UN1078: waste === 'un1078',
    Case_12_Autre140601: waste === 'otherInert',
    'Autre-FF-NON-inflammable': waste === 'otherInert' ? sheet.wasteName : '',
    Case_12_UN3161: waste === 'un3161',
    Case_12_Autre160504: waste === 'otherFlammable',
    'Autre-FF-inflammable': waste === 'otherFlammable' ? sheet.wasteName : '',
    '13_Instal': waste === null ? '' : sheet.destination,
    '14_Observations': sheet.notes,
    Sign_Operateur_Nom: signatures?.installer.name ?? '',
    Sign_Operateur_Qualite: signatures?.installer.role ?? '',
    Sign_Operateur_Date: date,
    Sign_Detenteur_Nom: signatures?.customer.name ?? '',
    Sign_Detenteur_Qualite: signatures?.customer.role ?? '',
    Sign_Detenteur_Date: date,
  };
  for (const nature of keysOf(NATURE_FIELDS))
    fields[NATURE_FIELDS[nature]] = sheet.natures.includes(nature);
  for (const { family, from } of rule?.bands ?? []) fields[`Case_${family}_${from}`] = true;
  if (rule) fields[`Case_${rule.doubled ? 'Avec' : 'Sans'}_${rule.months}m`] = true;
  sheet.leaks.forEach(({ place, repaired }, rank) => {
    fields[`Fuite_Loca_${rank + 1}`] = place;
    fields[`Case_Rep_Fuite${rank + 1}_${repaired ? 'realisee' : 'AFaire'}`] = true;
  });
  return fields;
}
