const SPACE_FIELDS = [
  'spaceType',
  'widthFt',
  'lengthFt',
  'heightFt',
  'areaSqFt',
  'entranceWidthFt',
  'entranceHeightFt',
  'features',
  'climateControlled',
];
const ACCESS_FIELDS = ['accessType', 'accessMethod', 'accessHours', 'accessNotes'];
const LISTING_FIELDS = ['address', 'lat', 'lng', 'timeZone', 'vehicleConditions', 'houseRules'];

/** The Booking columns that freeze what the renter agreed to. */
export function copyTerms(listing, plan, quote) {
  return {
    ...pickFields(listing, LISTING_FIELDS),
    listingTitle: listing.title,
    space: pickFields(listing, SPACE_FIELDS),
    access: pickFields(listing, ACCESS_FIELDS),
    monthlyPriceCents: quote.monthlyPriceCents,
    renterFeeCents: quote.renterFeeCents,
    planCostCents: quote.planCostCents,
    ...(plan && { planId: plan.id, planName: plan.name, planCoverageCents: plan.coverageCents }),
  };
}

function pickFields(source, names) {
  return Object.fromEntries(names.map((name) => [name, source[name]]));
}
