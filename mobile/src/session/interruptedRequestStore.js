import { createUserStore } from './createUserStore';

/** The listing that the user tried to request before they were verified, which can take hours. */
const useInterruptedRequestStore = createUserStore('interrupted-request', () => ({
  listingId: null,
}));

export function useInterruptedListingId() {
  return useInterruptedRequestStore(({ listingId }) => listingId);
}

export function setInterruptedListingId(listingId) {
  useInterruptedRequestStore.setState({ listingId });
}
