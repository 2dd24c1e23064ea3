import { useNavigation } from '@react-navigation/native';
import { isFullyVerified } from '@stowhood/domain/account';
import { useCurrentUser } from '../api/me';

/** Returns a function that opens the request form, or Verification for an unverified user. */
export function useStartRequest(listingId) {
  const navigation = useNavigation();
  const user = useCurrentUser();

  return function startRequest() {
    if (isFullyVerified(user)) navigation.navigate('BookingRequest', { listingId });
    else navigation.navigate('Verification', { reason: 'book' });
  };
}
