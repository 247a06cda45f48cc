import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatMoney } from '@/i18n/format';
import type { Message } from '@/i18n/message';
import { getInvoicing, issueBalance } from '@/services/invoices/quoteInvoicing';
import { Button } from '@/ui/Button';
import { useOverlays } from '@/ui/overlays';
import { useServices } from '@/ui/services';
import { useQuery } from '@/ui/useQuery';
import type { Cents } from '@/domain/money';
import { QuoteInvoices } from './QuoteInvoices';

const text = {
  balance: { en: 'Issue the balance invoice', fr: 'Émettre la facture de solde' },
  again: { en: 'Invoice the quote again', fr: 'Refacturer le devis' },
  body: (amount: Cents): Message => ({
    en: `For ${formatMoney(amount, 'en')}, once the work is done. An issued invoice cannot be changed.`,
    fr: `Pour ${formatMoney(amount, 'fr')}, une fois les travaux terminés. Une facture émise n’est plus modifiable.`,
  }),
};

/** A signed quote's invoices, and its balance while one is due. */
export function QuoteFollowUp({
  quoteId,
  except,
}: {
  quoteId: string;
  except?: string;
}): ReactElement {
  const ctx = useServices();
  const { ask } = useOverlays();
  const { balance, standing = [] } = useQuery(getInvoicing, quoteId).data ?? {};
  const label = standing.length > 0 ? text.balance : text.again;
  async function issue(amount: Cents): Promise<void> {
    if (await ask({ title: label, body: text.body(amount), confirm: label }))
      router.push(`/invoices/${await issueBalance(ctx, quoteId)}`);
  }
  return (
    <>
      <QuoteInvoices quoteId={quoteId} except={except} />
      {balance && <Button label={label} onPress={() => issue(balance.totalTtc)} />}
    </>
  );
}
