import { PERIOD_DAYS } from '@stowhood/domain/booking-rules';
import { findRecommendedPlan, listCoverageWarnings } from '@stowhood/domain/item-rules';
import { formatPrice } from '@stowhood/domain/money';
import { parseMoney } from '@stowhood/domain/typed-numbers';
import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useProtectionPlans } from '../../../api/quotes';
import { RadioCard } from '../../../components/form/RadioCard';
import { WarningList } from '../../../components/items/WarningList';
import { QueryState } from '../../../components/layout/QueryState';
import { Badge } from '../../../components/ui/Badge';
import { Section } from '../../../components/ui/Section';
import { createStyleHook } from '../../../theme/createStyleHook';

export function PlanChoice({ control, itemValue }) {
  const navigation = useNavigation();
  const plansQuery = useProtectionPlans();
  const { field } = useController({ control, name: 'planId' });

  return (
    <Section
      title="Protection plan"
      description={`Billed with the rent every ${PERIOD_DAYS} days.`}
      action={{
        label: 'Details',
        'aria-label': 'Protection plan details',
        onPress: () => navigation.navigate('Article', { slug: 'protection-plans' }),
      }}
    >
      <QueryState query={plansQuery}>
        {({ items }) => (
          <PlanCards
            plans={items}
            planId={field.value}
            itemValueCents={parseMoney(itemValue).value}
            onChange={field.onChange}
          />
        )}
      </QueryState>
    </Section>
  );
}

function PlanCards({ plans, planId, itemValueCents, onChange }) {
  const styles = useStyles();
  const planCoverageCents = plans.find(({ id }) => id === planId)?.coverageCents;
  const recommendedPlan =
    itemValueCents > 0 ? findRecommendedPlan(plans, itemValueCents) : undefined;
  const canUpgrade = recommendedPlan?.coverageCents > planCoverageCents;
  const upgradeAction = canUpgrade && {
    label: `Switch to ${recommendedPlan.name}`,
    onPress: () => onChange(recommendedPlan.id),
  };

  return (
    <>
      <View role="radiogroup" aria-label="Protection plan" style={styles.cards}>
        {plans.map((plan) => (
          <RadioCard
            key={plan.id}
            title={plan.name}
            description={`Covers up to ${formatPrice(plan.coverageCents)}`}
            value={formatPrice(plan.monthlyCostCents)}
            isSelected={plan.id === planId}
            onPress={() => onChange(plan.id)}
          >
            {plan === recommendedPlan && (
              <Badge
                tone="good"
                label={
                  plan.coverageCents >= itemValueCents ? 'Covers your estimate' : 'Most coverage'
                }
                style={styles.badge}
              />
            )}
          </RadioCard>
        ))}
        <RadioCard
          title="No plan"
          description="Stowhood won’t cover loss or damage"
          isSelected={planId === null}
          onPress={() => onChange(null)}
        />
      </View>
      <WarningList
        warnings={listCoverageWarnings({ itemValueCents, planCoverageCents })}
        action={upgradeAction}
      />
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  cards: { gap: spacing.sm },
  badge: { marginTop: spacing.xs },
}));
