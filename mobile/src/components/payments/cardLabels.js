const CARD_BRANDS = {
  visa: { name: 'Visa', abbreviation: 'VISA' },
  mastercard: { name: 'Mastercard', abbreviation: 'MC' },
  amex: { name: 'American Express', abbreviation: 'AMEX' },
  discover: { name: 'Discover', abbreviation: 'DISC' },
};
const UNKNOWN_BRAND = { name: 'Card', abbreviation: 'CARD' };

export function getCardBrand(brand) {
  return CARD_BRANDS[brand] ?? UNKNOWN_BRAND;
}

export function formatCardName({ brand, last4 }) {
  return `${getCardBrand(brand).name} ending in ${last4}`;
}

export function describeExpiry({ expiryMonth, expiryYear, isExpired }) {
  const date = `${String(expiryMonth).padStart(2, '0')}/${String(expiryYear).slice(-2)}`;
  return `${isExpired ? 'Expired' : 'Expires'} ${date}`;
}
