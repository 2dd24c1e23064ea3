import { formatPrice } from '@stowhood/domain/money';
import { MemberLink } from '../components/MemberLink';
import { getListingStatus } from '../components/statuses';
import { buildStatusColumn } from '../components/tableColumns';
import { getListingTitle, ListingCell } from './ListingCell';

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
