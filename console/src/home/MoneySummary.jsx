import { Divider, Stack, Typography } from '@mui/material';
import { formatAmount } from '@stowhood/domain/money';
import { Columns } from '../components/Columns';
import { Panel } from '../components/Panel';
import { ChargesChart } from './ChargesChart';

export function MoneySummary({ balances, recent, days }) {
  return (
    <Columns
      aside={
        <>
          <EarningsPanel recent={recent} />
          <BalancesPanel balances={balances} />
        </>
      }
    >
      <Panel title="Money in the last 30 days">
        <Stack direction="row" columnGap={6} flexWrap="wrap">
          <Figure label="Charged to renters" cents={recent.chargedCents} />
          <Figure label="Paid out" cents={recent.paidOutCents} />
        </Stack>
        <ChargesChart days={days} />
      </Panel>
    </Columns>
  );
}

function EarningsPanel({ recent }) {
  const lines = [
    ['Renter fees', recent.feeCents],
    ['Protection plans', recent.protectionCents],
    ['Claims', -recent.claimCents],
    ['Goodwill refunds', -recent.goodwillCents],
    ['Chargebacks', -recent.chargebackCents],
  ];
  return (
    <Panel title="Stowhood’s share, 30 days">
      <Stack gap={1}>
        {lines.map(([label, cents]) => (
          <AmountLine key={label} label={label} cents={cents} />
        ))}
        <Divider />
        <AmountLine label="Net" cents={lines.reduce((sum, [, cents]) => sum + cents, 0)} isTotal />
      </Stack>
    </Panel>
  );
}

function BalancesPanel({ balances }) {
  return (
    <Panel title="Right now">
      <Stack gap={1}>
        <AmountLine label="Held at the gateway" cents={balances.gatewayCents} />
        <AmountLine label="Payouts owed" cents={balances.payoutsOwedCents} />
        <AmountLine label="Refunds owed" cents={balances.refundsOwedCents} />
      </Stack>
    </Panel>
  );
}

function Figure({ label, cents }) {
  return (
    <div>
      <Typography color="textSecondary">{label}</Typography>
      <Typography variant="h1" component="p">
        {formatAmount(cents)}
      </Typography>
    </div>
  );
}

function AmountLine({ label, cents, isTotal = false }) {
  return (
    <Stack direction="row" justifyContent="space-between">
      <Typography
        color={isTotal ? 'textPrimary' : 'textSecondary'}
        fontWeight={isTotal ? 700 : 400}
      >
        {label}
      </Typography>
      <Typography fontWeight={isTotal ? 700 : 500} sx={{ fontVariantNumeric: 'tabular-nums' }}>
        {cents < 0 && '−'}
        {formatAmount(Math.abs(cents))}
      </Typography>
    </Stack>
  );
}
