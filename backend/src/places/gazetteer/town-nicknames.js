/**
 * Nicknames, regions and habitual misspellings. GeoNames' alternate names are mostly translations
 * and former names, so these are listed here.
 */
export const TOWN_NICKNAMES = {
  'Albuquerque, NM': ['ABQ'],
  'Atlanta, GA': ['ATL', 'Hotlanta'],
  'Austin, TX': ['ATX'],
  'Baltimore, MD': ['Bmore', 'Charm City'],
  'Boston, MA': ['Beantown'],
  'Chicago, IL': ['Chi', 'Chi-town', 'Chitown', 'Chicagoland', 'Windy City', 'The Windy City'],
  'Cincinnati, OH': ['Cincy', 'Cincinatti'],
  'Dallas, TX': ['Big D', 'DFW'],
  'Denver, CO': ['Mile High City'],
  'Detroit, MI': ['Motor City', 'Motown'],
  'Houston, TX': ['H-town', 'HTX'],
  'Hyannis, MA': ['Cape Cod'],
  'Indianapolis, IN': ['Indy'],
  'Jacksonville, FL': ['Jax'],
  'Kansas City, MO': ['KC', 'KCMO'],
  'Las Vegas, NV': ['Vegas', 'Sin City'],
  'Los Angeles, CA': ['LA'],
  'Milwaukee, WI': ['MKE'],
  'Minneapolis, MN': ['Mpls', 'Twin Cities'],
  'Nashville, TN': ['Music City'],
  'New Orleans, LA': ['NOLA', 'Big Easy', 'The Big Easy'],
  'New York, NY': ['NY', 'NYC', 'New York City', 'Nueva York', 'Big Apple', 'The Big Apple'],
  'Oklahoma City, OK': ['OKC'],
  'Philadelphia, PA': ['Philly'],
  'Phoenix, AZ': ['PHX'],
  'Pittsburgh, PA': ['PGH', 'Pittsburg', 'Steel City'],
  'Portland, OR': ['PDX'],
  'Richmond, VA': ['RVA'],
  'Sacramento, CA': ['Sactown'],
  'Salt Lake City, UT': ['SLC', 'Salt Lake'],
  'San Antonio, TX': ['SATX'],
  'San Francisco, CA': ['SF', 'San Fran', 'Bay Area'],
  'San Jose, CA': ['Silicon Valley'],
  'Santa Ana, CA': ['Orange County'],
  'South Lake Tahoe, CA': ['Lake Tahoe', 'Tahoe'],
  'St. Louis, MO': ['STL'],
  'St. Petersburg, FL': ['St. Pete'],
  'Washington, DC': ['DC', 'District of Columbia'],
};

/** Towns whose name in GeoNames is not the one in their addresses. */
export const POSTAL_NAMES = new Map([
  ['New York City', 'New York'],
  ['The Bronx', 'Bronx'],
  ['Washington, D.C.', 'Washington'],
]);
