import { createUserStore } from '../../session/createUserStore';

const MAX_RECENT_PLACES = 6;
const MAX_SEEN_LISTINGS = 300;

/** `lastArea` is `{ bounds, place, profileCity }`: where the last results were loaded. */
export const useSearchStore = createUserStore('search', () => ({
  spaceFilters: {},
  sort: 'distance',
  lastArea: null,
  recentPlaces: [],
  seenListingIds: [],
}));

export function setSpaceFilters(spaceFilters) {
  useSearchStore.setState({ spaceFilters });
}

export function setSort(sort) {
  useSearchStore.setState({ sort });
}

export function setLastArea(lastArea) {
  useSearchStore.setState({ lastArea });
}

export function addRecentPlace(place) {
  useSearchStore.setState(({ recentPlaces }) => {
    const otherPlaces = recentPlaces.filter(({ label }) => label !== place.label);
    return { recentPlaces: [place, ...otherPlaces].slice(0, MAX_RECENT_PLACES) };
  });
}

export function clearRecentPlaces() {
  useSearchStore.setState({ recentPlaces: [] });
}

export function markListingSeen(listingId) {
  useSearchStore.setState(({ seenListingIds }) => ({
    seenListingIds: [...new Set([listingId, ...seenListingIds])].slice(0, MAX_SEEN_LISTINGS),
  }));
}
