import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import type { TypedCompany } from '@/domain/companyProfile';
import { RATES, VAT_REGIMES } from '@/domain/vat';
import { formatPercent } from '@/i18n/format';
import { AddressFields } from '@/ui/form/AddressFields';
import { ChoiceField, SelectField } from '@/ui/form/choiceFields';
import { ContactFields } from '@/ui/form/ContactFields';
import { NumberField, TextField } from '@/ui/form/TextField';
import { useLanguage, useT } from '@/ui/language';
import { Inline } from '@/ui/layout';
import { Plate } from '@/ui/Plate';
import { LogoField } from './LogoField';

export const identifierText = {
  regNo: { en: 'SIREN or SIRET', fr: 'SIREN ou SIRET' },
  vatNo: { en: 'VAT number', fr: 'N° de TVA intracommunautaire' },
};

const text = {
  firm: { en: 'Company', fr: 'Entreprise' },
  name: { en: 'Company name', fr: 'Raison sociale' },
  vat: { en: 'VAT', fr: 'TVA' },
  vatHint: {
    en: 'Invoices must show it if you charge VAT.',
    fr: 'Obligatoire sur les factures si vous facturez la TVA.',
  },
  regime: { en: 'VAT regime', fr: 'Régime de TVA' },
  defaultVat: { en: 'Default VAT rate', fr: 'Taux de TVA par défaut' },
  selling: { en: 'Quotes and invoices', fr: 'Devis et factures' },
  validity: { en: 'Quote validity', fr: 'Validité des devis' },
  paymentDays: { en: 'Time to pay', fr: 'Délai de paiement' },
  days: { en: 'days', fr: 'jours' },
  terms: { en: 'Payment terms', fr: 'Conditions de paiement' },
  markup: { en: 'Mark-up on equipment', fr: 'Majoration sur le matériel' },
  markupHint: {
    en: 'Added to a purchase cost to give its selling price.',
    fr: 'Ajoutée au coût d’achat pour obtenir le prix de vente.',
  },
};

const regimeText = {
  mainland: { en: 'VAT-registered, mainland', fr: 'Assujetti, métropole' },
  franchise: { en: 'Franchise en base (no VAT)', fr: 'Franchise en base' },
  overseas: { en: 'Guadeloupe, Martinique, Réunion', fr: 'Guadeloupe, Martinique, La Réunion' },
  none: { en: 'Guyane, Mayotte (no VAT)', fr: 'Guyane, Mayotte (sans TVA)' },
};

function DefaultRate(): ReactElement | null {
  const language = useLanguage();
  const { allowed } = RATES[useFormikContext<TypedCompany>().values.vatRegime];
  if (allowed.length < 2) return null;
  return (
    <ChoiceField
      name="defaultVat"
      label={text.defaultVat}
      options={allowed.map((value) => ({ value, label: formatPercent(value, language) }))}
    />
  );
}

export function CompanyFields(): ReactElement {
  const days = useT()(text.days);
  return (
    <>
      <Plate title={text.firm}>
        <TextField name="name" label={text.name} autoCapitalize="words" />
        <TextField name="regNo" label={identifierText.regNo} keyboardType="number-pad" />
        <AddressFields name="address" />
        <ContactFields />
      </Plate>
      <Plate title={text.vat}>
        <SelectField
          name="vatRegime"
          label={text.regime}
          options={VAT_REGIMES.map((value) => ({ value, label: regimeText[value] }))}
        />
        <TextField
          name="vatNo"
          label={identifierText.vatNo}
          hint={text.vatHint}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DefaultRate />
      </Plate>
      <Plate title={text.selling}>
        <Inline>
          <NumberField fill name="quoteValidityDays" label={text.validity} unit={days} />
          <NumberField fill name="paymentDays" label={text.paymentDays} unit={days} />
        </Inline>
        <TextField name="paymentTerms" label={text.terms} multiline />
        <NumberField name="markupPct" label={text.markup} hint={text.markupHint} unit="%" />
      </Plate>
      <LogoField />
    </>
  );
}
