import { useNavigation } from '@react-navigation/native';
import { Notice } from '../ui/Notice';

export function TakedownNotice({ reason }) {
  const navigation = useNavigation();
  return (
    <Notice
      tone="bad"
      title="Stowhood took this listing down"
      message={reason}
      action={{ label: 'Contact support', onPress: () => navigation.navigate('Support') }}
    />
  );
}
