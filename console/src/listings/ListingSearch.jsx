import { formatPrice } from '@stowhood/domain/money';
import { MemberLink } from '../components/MemberLink';
import { SearchPage } from '../components/SearchPage';
import { getListingStatus } from '../components/statuses';
import { buildStatusColumn } from '../components/tableColumns';
import { getListingTitle, ListingCell } from './ListingCell';

const VIEWS = { active: 'Active', paused: 'Paused or taken down', draft: 'Drafts' };

export const LISTING_COLUMNS = {
  summary: {
    label: 'Listing',
    render: (listing) => (
      <ListingCell
        resource="listings"
        id={listing.id}
        photo={listing.photos[0]}
        title={getListingTitle(listing)}
        subtitle={listing.address}
      />
    ),
  },
  host: { label: 'Host', width: '27%', render: ({ host }) => <MemberLink member={host} /> },
  price: {
    label: 'Price',
    width: 140,
    render: ({ monthlyPriceCents }) => monthlyPriceCents && formatPrice(monthlyPriceCents),
  },
  status: buildStatusColumn(getListingStatus),
};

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
