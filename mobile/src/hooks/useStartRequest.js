import { useNavigation } from '@react-navigation/native';
import { isFullyVerified } from '@stowhood/domain/account';
import { useCurrentUser } from '../api/me';
import { setInterruptedListingId } from '../session/interruptedRequestStore';

/** Returns a function that opens the request form, or Verification for an unverified user. */
export function useStartRequest(listingId) {
  const navigation = useNavigation();
  const user = useCurrentUser();

  return function startRequest() {
    const isVerified = isFullyVerified(user);
    setInterruptedListingId(isVerified ? null : listingId);
    if (isVerified) navigation.navigate('BookingRequest', { listingId });
    else navigation.navigate('Verification', { reason: 'book' });
  };
}
