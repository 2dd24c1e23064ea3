import { PERIOD_DAYS } from '@stowhood/domain/booking-rules';
import { formatPrice } from '@stowhood/domain/money';
import { View } from 'react-native';
import { SubmitBar } from '../../../components/form/SubmitBar';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/ui/Text';
import { useRequestForm } from '../useRequestForm';
import { ItemDetails } from './ItemDetails';
import { PaymentCard } from './PaymentCard';
import { PlanChoice } from './PlanChoice';
import { PreviousRequestNotice } from './PreviousRequestNotice';
import { QuoteCard } from './QuoteCard';
import { RequestedSpace } from './RequestedSpace';
import { RulesAgreement } from './RulesAgreement';
import { StartDateField } from './StartDateField';

/** `baseQuote` is the listing's quote without a plan. */
export function RequestForm({ title, listing, baseQuote }) {
  const { form, values, uploads, quoteQuery, cardsQuery, card, submitProps } = useRequestForm(
    listing,
    baseQuote,
  );
  const total = quoteQuery.data && (
    <View accessible>
      <Text variant="subtitle">{formatPrice(quoteQuery.data.totalCents)}</Text>
      <Text variant="caption" tone="quiet">
        every {PERIOD_DAYS} days
      </Text>
    </View>
  );

  return (
    <Screen
      title={title}
      footer={<SubmitBar label="Send request" leading={total} {...submitProps} />}
    >
      <RequestedSpace listing={listing} />
      <StartDateField control={form.control} quote={baseQuote} />
      <PreviousRequestNotice form={form} values={values} listing={listing} />
      <ItemDetails form={form} values={values} listing={listing} uploads={uploads} />
      <PlanChoice control={form.control} itemValue={values.itemValue} />
      <RulesAgreement control={form.control} listing={listing} itemCategory={values.itemCategory} />
      <QuoteCard query={quoteQuery} startDate={values.startDate} />
      <PaymentCard query={cardsQuery} card={card} hostName={listing.host.displayName} />
    </Screen>
  );
}
