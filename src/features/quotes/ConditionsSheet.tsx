import type { ReactElement } from 'react';
import type { Cents } from '@/domain/money';
import { SIGNING_PLACES } from '@/domain/quote';
import { conditionsSchema, SUBSIDIES } from '@/domain/quoteConditions';
import { common } from '@/i18n/common';
import { formatForField, formatMoneyForField } from '@/i18n/format';
import { CheckField, ChoiceField } from '@/ui/form/choiceFields';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { NumberField, TextField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { Inline } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import type { QuoteDraft } from './QuoteDraft';

export const conditionsTitle = {
  en: 'Discount, deposit and conditions',
  fr: 'Remise, acompte et conditions',
};

const text = {
  discount: { en: 'Overall discount before tax', fr: 'Remise globale HT' },
  depositPct: { en: 'Deposit', fr: 'Acompte' },
  depositTtc: { en: 'or as a sum with tax', fr: 'ou montant TTC' },
  place: { en: 'Where it is signed', fr: 'Lieu de signature' },
  home: { en: 'At the customer’s', fr: 'Chez le client' },
  premises: {
    en: 'No right to withdraw (your premises, a business)',
    fr: 'Sans rétractation (vos locaux, professionnel)',
  },
  urgent: { en: 'Urgent repair', fr: 'Dépannage urgent' },
  waste: { en: 'Waste', fr: 'Déchets' },
  wasteHint: {
    en: 'Estimated quantity, sorting and removal, and their cost.',
    fr: 'Quantité estimée, tri et enlèvement, et leur coût.',
  },
  note: { en: 'Attach the sizing note', fr: 'Joindre la note de dimensionnement' },
  order: { en: 'Customer’s order number', fr: 'N° de commande du client' },
};

export function ConditionsSheet({
  draft,
  isQuote,
  onClose,
}: {
  draft: QuoteDraft;
  isQuote: boolean;
  onClose: () => void;
}): ReactElement {
  const language = useLanguage();
  const { discountHt, deposit, subsidies, place, waste, orderNo, withSizingNote } = draft.content;
  const typed = (amount?: Cents): string => formatMoneyForField(amount || null, language);
  const subsidy = (name: string): string =>
    typed(subsidies.find(({ label }) => label === name)?.amount);
  return (
    <Form
      schema={conditionsSchema}
      initialValues={{
        discountHt: typed(discountHt),
        depositPct: formatForField(deposit?.kind === 'percent' ? deposit.percent : null, language),
        depositTtc: typed(deposit?.kind === 'amount' ? deposit.amountTtc : undefined),
        cee: subsidy(SUBSIDIES.cee),
        renov: subsidy(SUBSIDIES.renov),
        place,
        waste,
        orderNo,
        withSizingNote,
      }}
      onValidChange={draft.update}
      onSubmit={onClose}
    >
      <Sheet
        title={conditionsTitle}
        onClose={onClose}
        footer={<SubmitButton label={common.done} />}
      >
        <NumberField name="discountHt" label={text.discount} unit="€" />
        <Inline>
          <NumberField fill name="cee" label={SUBSIDIES.cee} unit="€" />
          <NumberField fill name="renov" label={SUBSIDIES.renov} unit="€" />
        </Inline>
        {isQuote && (
          <>
            <Inline>
              <NumberField fill name="depositPct" label={text.depositPct} unit="%" />
              <NumberField fill name="depositTtc" label={text.depositTtc} unit="€" />
            </Inline>
            <ChoiceField
              name="place"
              label={text.place}
              options={SIGNING_PLACES.map((value) => ({ value, label: text[value] }))}
            />
            <CheckField name="withSizingNote" label={text.note} />
            <TextField name="waste" label={text.waste} hint={text.wasteHint} multiline />
          </>
        )}
        <TextField name="orderNo" label={text.order} />
      </Sheet>
    </Form>
  );
}
