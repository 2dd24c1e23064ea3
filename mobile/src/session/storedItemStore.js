import { createUserStore } from './createUserStore';

/** The answer to "What are you storing?", shared by Search, Listing detail and Booking request. */
const useStoredItemStore = createUserStore('stored-item', () => ({ item: null }));

/**
 * Returns `{ itemCategory, itemLengthFt?, itemWidthFt?, itemHeightFt?, itemAreaSqFt?,
 * objectCounts? }`, or null.
 */
export function useStoredItem() {
  return useStoredItemStore(({ item }) => item);
}

export function setStoredItem(item) {
  useStoredItemStore.setState({ item });
}

export function clearStoredItem() {
  setStoredItem(null);
}
