import { useNavigation } from '@react-navigation/native';
import { useIsBlocked } from '../../../api/blocks';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useBlockActions } from '../../../hooks/useBlockActions';

export function ReportSent({ title, subject }) {
  const navigation = useNavigation();
  const isBlocked = useIsBlocked(subject.id);
  const { blockUser, isPending } = useBlockActions();
  const blockAction = {
    label: `Block ${subject.displayName}`,
    variant: 'secondary',
    isLoading: isPending,
    onPress: () => blockUser(subject),
  };

  return (
    <Screen title={title} footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <EmptyState
        icon="checkmark"
        tone="good"
        title="Thanks for telling us"
        message="Our support team will look into it, and we’ll notify you when it’s been reviewed."
        action={isBlocked ? undefined : blockAction}
      />
    </Screen>
  );
}
