import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconList } from '../../../components/ui/IconList';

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
  return (
    <View>
      <EmptyState
        icon="home-outline"
        title="Put your spare space to work"
        message="A garage, a driveway or a closet can earn every month."
      />
      <Card>
        <IconList items={HOST_BENEFITS} />
      </Card>
    </View>
  );
}
