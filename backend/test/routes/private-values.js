import { CALLER_GROUPS } from '@stowhood/dev/routes/access-table.js';

const { HOST, RENTER, PARTIES, STAFF } = CALLER_GROUPS;

function listListingValues({ address, lat, lng, accessInstructions }) {
  const [streetAddress] = address.split(',');
  return [streetAddress, String(lat), String(lng), accessInstructions];
}

function listContactValues({ email, phone }) {
  return [email, phone.replace('+1', '')];
}

function listPrivateValues(records) {
  const { requestedListing, vacatedListing, draftListing, takenDownListing } = records;
  const unrentedListings = [requestedListing, vacatedListing, draftListing, takenDownListing];
  return [
    { values: listListingValues(records.rentedListing), viewers: [...PARTIES, ...STAFF] },
    { values: unrentedListings.flatMap(listListingValues), viewers: [...HOST, ...STAFF] },
    { values: listContactValues(records.host), viewers: [...HOST, ...STAFF] },
    { values: listContactValues(records.renter), viewers: [...RENTER, ...STAFF] },
    { values: listContactValues(records.member), viewers: ['member', ...STAFF] },
    { values: [records.agent.email, records.staffNote.text], viewers: STAFF },
    { values: [records.card.providerRef, records.agent.totpSecret], viewers: [] },
  ];
}

/** Lists the private values of the sample `records` that are in `text` and not for `callerName`. */
export function findLeakedValues(records, callerName, text) {
  return listPrivateValues(records)
    .filter(({ viewers }) => !viewers.includes(callerName))
    .flatMap(({ values }) => values.filter((value) => text.includes(value)));
}
