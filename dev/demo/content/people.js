const splitNames = (text) => text.trim().split(/\s+/);

/** Keyed by the `hairLength` of the avatar that goes with the name. */
export const GIVEN_NAMES = {
  long: splitNames(`
    Priya Elena Keisha Hannah Sofia Mei Agnieszka Nia Grace Lucia Tamara Ingrid Aaliyah Rosa Claire
    Yasmin Beatriz Naomi Oksana Denise Farah Molly Imani Carmen Joyce Leah Anika Teresa Renee Zoe`),
  short: splitNames(`
    Marcus Tomasz Andre Diego Owen Ravi Malik Ben Hector Jin Declan Omar Felix Darnell Victor
    Theo Mateo Walter Kwame Nate Arjun Luis Curtis Pavel Eli Hassan Gus Terrence Kenji Miles`),
};

export const FAMILY_NAMES = splitNames(`
  Raman Bell Kowalski Washington Herrera Brennan Chen Mitchell Alvarez Patel Lindqvist Jackson
  Nguyen Russo Haddad Sullivan Kim Mendoza Adeyemi Fischer Shevchenko Brooks Castillo Park Gallagher
  Robinson Wozniak Tanaka Rivera Goldberg Coleman Marino Desai Foster Vargas Hughes Zielinski`);

export const HOST_BIOS = [
  'I work from home, so it’s easy to find a time that suits you.',
  'Retired bus driver. I’ve lived on the same block for 31 years and know every neighbor.',
  'The kids moved out and took most of their things with them. Finally.',
  'We sold the second car and bike everywhere now, which left us with room to share.',
  'I look after a few small buildings for my family. Quick to answer, even on weekends.',
  'Nurse on rotating shifts. Message me any time and I’ll reply on my next break.',
  'Teacher, gardener and owner of one very alert beagle.',
  'Carpenter by trade. If you need a shelf for your things, I’ll probably build one.',
  'I like things labeled, swept and locked. Your belongings are in good hands.',
];

export const RENTER_BIOS = [
  'Small apartment, too many hobbies.',
  'Grad student, between leases more often than I’d like.',
  'On the lake every weekend from May to October.',
  'I run a small online shop from my kitchen table.',
  'Renovating an old two-flat, one room at a time.',
];
