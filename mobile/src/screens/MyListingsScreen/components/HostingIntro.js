import { View } from 'react-native';
import { ArticleRow } from '../../../components/account/ArticleRow';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconList } from '../../../components/ui/IconList';
import { ListGroup } from '../../../components/ui/ListGroup';
import { createStyleHook } from '../../../theme/createStyleHook';

const HOST_BENEFITS = [
  {
    icon: 'cash-outline',
    title: 'You keep the full price',
    detail: 'Listing is free, and hosts pay no fee.',
  },
  {
    icon: 'key-outline',
    title: 'You set the rules',
    detail: 'Choose who rents, what they store and when they visit.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'You’re covered',
    detail: 'Guaranteed payouts, and a host guarantee of up to $1 million.',
  },
];

export function HostingIntro() {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <EmptyState
        icon="home-outline"
        title="Put your spare space to work"
        message="A garage, a driveway or a closet can earn every month."
      />
      <Card>
        <IconList items={HOST_BENEFITS} />
      </Card>
      <ListGroup>
        <ArticleRow slug="host-guarantee" subtitle="What it covers and how to claim" />
      </ListGroup>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  intro: { gap: spacing.md },
}));
