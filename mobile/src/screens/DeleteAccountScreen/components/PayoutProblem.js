import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/ui/EmptyState';
import { describePayoutProblem } from '../describeDeletion';

export function PayoutProblem({ preview }) {
  const navigation = useNavigation();
  const { title, message, actionLabel } = describePayoutProblem(preview);
  return (
    <EmptyState
      icon="wallet-outline"
      tone="caution"
      title={title}
      message={message}
      action={{ label: actionLabel, onPress: () => navigation.navigate('Earnings') }}
    />
  );
}
