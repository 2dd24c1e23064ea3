import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@stowhood/domain/phone-numbers';
import { Button } from '../../../components/ui/Button';
import { CheckCard } from './CheckCard';

export function PhoneCheckCard({ status: { phone, phoneVerified } }) {
  const navigation = useNavigation();
  return (
    <CheckCard
      icon="call-outline"
      title="Phone"
      status={phoneVerified ? 'verified' : 'not_started'}
      description={
        phone
          ? `${formatPhone(phone)}. Other members see the badge, never your number.`
          : 'So we can reach you about a rental, and to keep out fake accounts.'
      }
    >
      <Button
        label={phoneVerified ? 'Change number' : 'Verify phone number'}
        variant={phoneVerified ? 'secondary' : 'primary'}
        size="small"
        onPress={() => navigation.navigate('PhoneCheck')}
      />
    </CheckCard>
  );
}
