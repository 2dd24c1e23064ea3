import { useState } from 'react';
import { useBookings } from '../../api/bookings';
import { useOwnListings } from '../../api/listings';

/**
 * The segment to open on, or undefined while that is loading. It is chosen once, so that answering
 * a request does not switch the list.
 */
export function useInitialRole() {
  const [initialRole, setInitialRole] = useState();
  const candidates = [
    { role: 'host', query: useBookings({ role: 'host', group: 'pending' }) },
    { role: 'renter', query: useBookings({ role: 'renter', group: 'pending' }) },
    { role: 'renter', query: useBookings({ role: 'renter', group: 'active' }) },
    { role: 'host', query: useOwnListings() },
  ];

  if (!initialRole && candidates.every(({ query }) => !query.isPending)) {
    setInitialRole(candidates.find(({ query }) => query.data?.items.length > 0)?.role ?? 'renter');
  }
  return initialRole;
}
