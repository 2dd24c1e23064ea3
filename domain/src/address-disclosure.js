const DIRECTION_PATTERN = /^(n|s|e|w|[ns][ew]|east|west|(north|south)(east|west)?)$/;
const ABBREVIATIONS = new Map([
  ['avenue', 'ave'],
  ['boulevard', 'blvd'],
  ['drive', 'dr'],
  ['highway', 'hwy'],
  ['road', 'rd'],
  ['saint', 'st'],
  ['street', 'st'],
]);

export const ADDRESS_DISCLOSURE_WARNING =
  'This seems to include your street address, and everyone can read it. Renters get the address once you approve them.';

/** True when `text` holds the house number of `address` followed by its street name. */
export function disclosesAddress(text, address) {
  const textPairs = listNumberWordPairs(text);
  return listStreetKeys(address).some((streetKey) => textPairs.includes(streetKey));
}

/** False for text that names only an area, such as "Chicago, IL 60647". */
export function hasHouseNumber(address) {
  return listStreetKeys(address).length > 0;
}

function listStreetKeys(address) {
  return address.split(',').flatMap(listNumberWordPairs);
}

// "2140 North Damen Avenue" and "2140 N. Damen" both yield ["2140 damen"].
function listNumberWordPairs(text) {
  const tokens = (text.toLowerCase().match(/[a-z\d]+/g) ?? [])
    .filter((token) => !DIRECTION_PATTERN.test(token))
    .map((token) => ABBREVIATIONS.get(token) ?? token);
  return tokens
    .slice(0, -1)
    .flatMap((token, index) => (/^\d+[a-z]?$/.test(token) ? `${token} ${tokens[index + 1]}` : []));
}
