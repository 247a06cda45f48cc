import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { yearOf } from '@/domain/dates';
import { formatDate } from '@/i18n/format';
import type { Message } from '@/i18n/message';
import { today } from '@/services/context';
import { checkJournal, exportAccounts, periodSchema } from '@/services/payments/accounts';
import { Button } from '@/ui/Button';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { DateField } from '@/ui/form/TextField';
import { Inline } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { Text } from '@/ui/Text';

export const accountsTitle = { en: 'For the accountant', fr: 'Pour le comptable' };

const text = {
  period: { en: 'Period', fr: 'Période' },
  from: { en: 'From', fr: 'Du' },
  to: { en: 'To', fr: 'Au' },
  holds: {
    en: 'One archive: invoices and credit notes as Factur-X, the sales by VAT rate, and the payments.',
    fr: 'Une seule archive : factures et avoirs en Factur-X, ventes par taux de TVA et paiements.',
  },
  export: { en: 'Export', fr: 'Exporter' },
  journal: { en: 'Payment journal', fr: 'Journal des paiements' },
  check: { en: 'Check the journal', fr: 'Vérifier le journal' },
  intact: (count: number): Message => ({
    en: `The chain is intact. Entries: ${count}.`,
    fr: `La chaîne est intacte. Écritures : ${count}.`,
  }),
  broken: (rank: number): Message => ({
    en: `The chain breaks at entry ${rank}: the data was altered outside the app.`,
    fr: `La chaîne est rompue à l’écriture ${rank} : les données ont été modifiées hors de l’application.`,
  }),
};

export function AccountsScreen(): ReactElement {
  const ctx = useServices();
  const [check, setCheck] = useState<Awaited<ReturnType<typeof checkJournal>> | null>(null);
  const date = today(ctx);
  return (
    <Form
      schema={periodSchema}
      initialValues={{ from: `01/01/${yearOf(date)}`, to: formatDate(date) }}
      onSubmit={async (period) => ctx.outbox.share([await exportAccounts(ctx, period)])}
    >
      <Screen title={accountsTitle} footer={<SubmitButton label={text.export} />}>
        <Plate title={text.period}>
          <Inline>
            <DateField fill name="from" label={text.from} />
            <DateField fill name="to" label={text.to} />
          </Inline>
          <Text variant="small" colour="muted">
            {text.holds}
          </Text>
        </Plate>
        <Plate title={text.journal}>
          <Button
            label={text.check}
            icon={ShieldCheck}
            onPress={async () => setCheck(await checkJournal(ctx))}
          />
          {check &&
            (check.brokenAt === null ? (
              <Notice tone="good" text={text.intact(check.count)} />
            ) : (
              <Notice tone="bad" text={text.broken(check.brokenAt)} />
            ))}
        </Plate>
      </Screen>
    </Form>
  );
}
