import { fillFields, pressControl } from '../steps.js';

const pressPin = (page) => page.getByRole('button', { name: 'a month,' }).last().click();

export const SEARCH_ROWS = [
  {
    account: 'renter',
    path: '/search',
    screens: {
      'search-map': [],
      'search-pin': [pressPin],
      'search-list': [pressControl('Close the card'), pressControl(/^Show list/)],
      'search-sort': [pressControl(/^Sort:/)],
      'search-filters': [pressControl('Cancel'), pressControl(/^Filters/)],
    },
  },
  {
    account: 'renter',
    path: '/search',
    screens: {
      'search-item': [pressControl('What are you storing?'), pressControl(/^Boat/, 'radio')],
      'search-item-goods': [pressControl(/^Item type/), pressControl(/^Furniture/, 'radio')],
      'search-place': [pressControl('Close'), pressControl(/^Search for a place/)],
      'search-place-results': [fillFields({ 'Address, city or ZIP code': 'Springfield' })],
      'search-empty': [pressControl(/Springfield, IL/)],
    },
  },
  {
    account: 'renter',
    path: '/saved',
    screens: { 'saved-spaces': [], 'saved-spaces-compare': [pressControl(/^Compare/)] },
  },
  {
    account: 'renter',
    path: '/listings/{listingId}',
    screens: {
      'listing-detail': [],
      'booking-request': [pressControl('Request to book')],
      'booking-request-filled': [
        pressControl(/^Vehicle/, 'radio'),
        pressControl(/SUV/, 'radio'),
        fillFields({
          Description: 'A gray Outback, with a can of gasoline in the trunk.',
          'Estimated value': '$18,000',
        }),
        pressControl(/^Standard/, 'radio'),
        pressControl('I agree to these rules', 'checkbox'),
      ],
    },
  },
  {
    account: 'renter',
    path: '/listings/{listingId}',
    loadsPerViewport: true,
    screens: { 'listing-detail-photos': [pressControl(/^Open photo 1 /)] },
  },
];
