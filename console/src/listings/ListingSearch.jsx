import { SearchPage } from '../components/SearchPage';
import { LISTING_COLUMNS } from './listingColumns';

const VIEWS = { active: 'Active', paused: 'Paused or taken down', draft: 'Drafts' };

export function ListingSearch() {
  return (
    <SearchPage
      resource="listings"
      title="Listings"
      searchHint="Title, address or ID"
      views={VIEWS}
      columns={Object.values(LISTING_COLUMNS)}
      getRowPath={({ id }) => `/listings/${id}`}
    />
  );
}
