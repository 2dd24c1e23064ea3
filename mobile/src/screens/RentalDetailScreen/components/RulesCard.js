import { listApplicableConditions } from '@stowhood/domain/item-rules';
import { VEHICLE_CONDITION_LABELS } from '@stowhood/domain/listing-options';
import { View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

export function RulesCard({ booking: { houseRules, vehicleConditions, itemCategory } }) {
  const styles = useStyles();
  const conditions = listApplicableConditions(itemCategory, vehicleConditions);
  if (!houseRules && conditions.length === 0) return null;

  return (
    <Card title="Agreed rules">
      {conditions.length > 0 && (
        <View style={styles.conditions}>
          {conditions.map((condition) => (
            <Badge key={condition} icon="checkmark" label={VEHICLE_CONDITION_LABELS[condition]} />
          ))}
        </View>
      )}
      {Boolean(houseRules) && <Text>{houseRules}</Text>}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  conditions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
