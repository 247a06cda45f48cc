import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { legalFieldText } from '@/domain/legal/missingMentions';
import { legalProfileSchema } from '@/domain/legalProfile';
import { formatForField } from '@/i18n/format';
import { getCompany, saveCompany } from '@/services/company/company';
import { CheckField } from '@/ui/form/choiceFields';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { NumberField, TextField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { useQueryOnce } from '@/ui/useQuery';
import { CertificateRow, SignatureRow } from './legalAttachments';

export const legalTitle = { en: 'Legal mentions', fr: 'Mentions légales' };

const text = {
  firm: { en: 'Company', fr: 'Entreprise' },
  consumers: { en: 'Quotes', fr: 'Devis' },
  payment: { en: 'Payment', fr: 'Paiement' },
  deposit: { en: 'Usual deposit', fr: 'Acompte habituel' },
  debits: {
    en: 'I have opted to pay VAT on invoicing (débits)',
    fr: 'J’ai opté pour la TVA d’après les débits',
  },
};

const hints = {
  legalForm: {
    en: '“SARL au capital de 5 000 €”, or your own name and “EI”.',
    fr: '« SARL au capital de 5 000 € », ou votre nom suivi de « EI ».',
  },
  registry: { en: 'Such as “RCS Lyon”.', fr: 'Par exemple « RCS Lyon ».' },
  insurer: {
    en: 'Name, contact details, policy and territory covered.',
    fr: 'Nom, coordonnées, contrat et couverture géographique.',
  },
  rge: {
    en: 'Left empty, quotes say that you do not hold it.',
    fr: 'Si vide, les devis indiquent que vous ne la détenez pas.',
  },
  fluidCertificate: undefined,
  mediator: { en: 'Name, address and website.', fr: 'Nom, adresse et site internet.' },
  wasteSite: { en: 'Name, address and type.', fr: 'Nom, adresse et type d’installation.' },
  salesTerms: {
    en: 'Printed on quotes. They must hold the official box on guarantees.',
    fr: 'Imprimées sur les devis. Elles doivent contenir l’encadré officiel des garanties.',
  },
  iban: {
    en: 'Invoices then carry a code to pay by transfer.',
    fr: 'Les factures portent alors un QR code de virement.',
  },
  latePenalty: {
    en: 'Left empty: the European Central Bank’s rate plus 10 points.',
    fr: 'Si vide : taux de la Banque centrale européenne majoré de 10 points.',
  },
};
const LONG = ['insurer', 'mediator', 'wasteSite', 'salesTerms'];

export function LegalScreen(): ReactElement {
  const ctx = useServices();
  const language = useLanguage();
  const wanted = useLocalSearchParams<{ field?: string }>().field;
  const fields = (...names: (keyof typeof hints)[]): ReactElement[] =>
    names.map((name) => (
      <TextField
        key={name}
        name={name}
        label={legalFieldText[name]}
        hint={hints[name]}
        multiline={LONG.includes(name)}
        autoFocus={name === wanted}
      />
    ));
  return (
    <Loaded query={useQueryOnce(getCompany)}>
      {(company) => (
        <Form
          schema={legalProfileSchema}
          draftKey="legal"
          initialValues={{
            ...company.legal,
            depositPct: formatForField(company.legal.depositPct, language),
          }}
          onSubmit={(legal) =>
            saveCompany(ctx, { ...company, legal }).then(() => goBack('/settings'))
          }
        >
          <Screen title={legalTitle} footer={<SubmitButton />}>
            <Plate flush>
              <CertificateRow name="insuranceSha256" />
              <CertificateRow name="rgeSha256" />
              <SignatureRow />
            </Plate>
            <Plate title={text.firm}>
              {fields('legalForm', 'registry', 'insurer', 'rge', 'fluidCertificate')}
            </Plate>
            <Plate title={text.consumers}>{fields('mediator', 'wasteSite', 'salesTerms')}</Plate>
            <Plate title={text.payment}>
              <NumberField name="depositPct" label={text.deposit} unit="%" />
              {fields('iban', 'latePenalty')}
              <CheckField name="vatOnDebits" label={text.debits} />
            </Plate>
          </Screen>
        </Form>
      )}
    </Loaded>
  );
}
