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

  const candidate = candidates.find(({ query }) => query.isPending || query.data?.items.length > 0);
  if (!initialRole && !candidate?.query.isPending) setInitialRole(candidate?.role ?? 'renter');
  return initialRole;
}
