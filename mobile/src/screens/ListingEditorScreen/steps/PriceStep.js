import { LISTING_RULES } from '@stowhood/domain/listing-rules';
import { buildQuote, RENTER_FEE_PERCENT } from '@stowhood/domain/pricing';
import { formatMoneyInput } from '@stowhood/domain/typed-numbers';
import { MoneyField } from '../../../components/form/MoneyField';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import { AmountRow } from '../../../components/ui/AmountRow';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { NearbyPrices } from '../components/NearbyPrices';
import { useStyles } from '../ListingEditorScreen.styles';

export function PriceStep({ editor }) {
  const styles = useStyles();
  const { control, fields, listing, setValues } = editor;
  const priceCents = fields.monthlyPriceCents;

  return (
    <>
      <ScreenIntro title="Set your price" message="You keep all of it. Hosts pay no fee." />
      <MoneyField
        control={control}
        name="monthlyPriceCents"
        rule={LISTING_RULES.monthlyPriceCents}
        suffix={fields.spotCount > 1 ? 'per spot' : '/ month'}
        placeholder="0"
        inputStyle={styles.priceInput}
      />
      {listing?.takenSpotCount > 0 && (
        <Notice message="Current rentals keep the price they started with." />
      )}
      <NearbyPrices
        fields={fields}
        onSelectPrice={(cents) => setValues({ monthlyPriceCents: formatMoneyInput(cents) })}
      />
      {Boolean(priceCents) && (
        <Card title="Every 30 days">
          <AmountRow
            label="Renter pays"
            detail={`With their ${RENTER_FEE_PERCENT}% service fee`}
            cents={buildQuote(priceCents).totalCents}
          />
          <AmountRow label="Host fee" value="None" />
          <AmountRow label="You receive" cents={priceCents} tone="good" isTotal />
        </Card>
      )}
    </>
  );
}
