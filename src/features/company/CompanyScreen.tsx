import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { companySchema } from '@/domain/companyProfile';
import { formatForField } from '@/i18n/format';
import { getCompany, onboarding, saveCompany } from '@/services/company/company';
import { Button } from '@/ui/Button';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { useLanguage } from '@/ui/language';
import { Inline } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { useQueryOnce } from '@/ui/useQuery';
import { RestoreButton } from '../backup/RestoreButton';
import { CompanyFields } from './CompanyFields';

export const profileTitle = { en: 'Company profile', fr: 'Profil de l’entreprise' };

const text = {
  welcome: { en: 'Welcome', fr: 'Bienvenue' },
  why: {
    en: 'These details head your quotes and invoices. They stay on this device.',
    fr: 'Ces informations figurent sur vos devis et factures. Elles restent sur cet appareil.',
  },
  start: { en: 'Start', fr: 'Commencer' },
  later: { en: 'Later', fr: 'Plus tard' },
};

export function CompanyScreen({ welcome = false }: { welcome?: boolean }): ReactElement {
  const ctx = useServices();
  const language = useLanguage();
  const leave = (): void => (welcome ? router.replace('/') : goBack('/settings'));
  return (
    <Loaded query={useQueryOnce(getCompany)}>
      {(company) => (
        <Form
          schema={companySchema}
          draftKey="company"
          initialValues={{
            ...company,
            quoteValidityDays: String(company.quoteValidityDays),
            paymentDays: String(company.paymentDays),
            markupPct: formatForField(company.markupPct, language),
          }}
          onSubmit={(typed) => saveCompany(ctx, { ...company, ...typed }).then(leave)}
        >
          <Screen
            title={welcome ? text.welcome : profileTitle}
            subtitle={welcome ? profileTitle : undefined}
            back={!welcome}
            footer={
              <Inline>
                {welcome && (
                  <Button
                    label={text.later}
                    onPress={() => onboarding.set(ctx, { postponed: true }).then(leave)}
                  />
                )}
                <SubmitButton fill {...(welcome && { label: text.start })} />
              </Inline>
            }
          >
            {welcome && <Notice text={text.why} />}
            {welcome && <RestoreButton />}
            <CompanyFields />
          </Screen>
        </Form>
      )}
    </Loaded>
  );
}
