export function toCardResponse(card, now) {
  // `expiryMonth` is 1-based and Date.UTC is 0-based, so this is the first day after that month.
  const expiresAt = Date.UTC(card.expiryYear, card.expiryMonth);
  return {
    id: card.id,
    brand: card.brand,
    last4: card.last4,
    expiryMonth: card.expiryMonth,
    expiryYear: card.expiryYear,
    isExpired: now.getTime() >= expiresAt,
    isDefault: card.isDefault,
  };
}
