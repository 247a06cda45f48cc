import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatMoney } from '@/i18n/format';
import type { Message } from '@/i18n/message';
import type { FollowUp } from '@/services/invoices/followUp';
import { issueBalance } from '@/services/invoices/quoteInvoicing';
import { Button } from '@/ui/Button';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { useServices } from '@/ui/services';
import type { Cents } from '@/domain/money';
import { DocumentRow } from './DocumentRow';

const text = {
  related: { en: 'Related invoices', fr: 'Factures et avoirs liés' },
  balance: { en: 'Issue the balance invoice', fr: 'Émettre la facture de solde' },
  again: { en: 'Invoice the quote again', fr: 'Refacturer le devis' },
  body: (amount: Cents): Message => ({
    en: `For ${formatMoney(amount, 'en')}, once the work is done. An issued invoice cannot be changed.`,
    fr: `Pour ${formatMoney(amount, 'fr')}, une fois les travaux terminés. Une facture émise n’est plus modifiable.`,
  }),
};

/** A signed quote's invoices besides `except`, and its balance while one is due. */
export function QuoteFollowUp({
  quoteId,
  invoices,
  balanceTtc,
  hasDeposit,
  except,
}: FollowUp & { except?: string }): ReactElement {
  const ctx = useServices();
  const { ask } = useOverlays();
  const label = hasDeposit ? text.balance : text.again;
  const others = invoices.filter(({ id }) => id !== except);

  async function issue(amount: Cents): Promise<void> {
    if (await ask({ title: label, body: text.body(amount), confirm: label }))
      router.push(`/invoices/${await issueBalance(ctx, quoteId)}`);
  }

  return (
    <>
      {others.length > 0 && (
        <Plate title={text.related} flush>
          {others.map((invoice) => (
            <DocumentRow key={invoice.id} document={invoice} />
          ))}
        </Plate>
      )}
      {balanceTtc !== null && <Button label={label} onPress={() => issue(balanceTtc)} />}
    </>
  );
}
