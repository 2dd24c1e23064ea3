/** A listing has each of these features by chance, and then says so. */
export const OPTIONAL_FEATURE_SENTENCES = {
  camera: ['A camera watches the entrance.', 'There is a camera and a motion light.'],
  power: ['There is an outlet that you can use.', 'A power outlet is within reach.'],
};

export const CLIMATE_SENTENCES = [
  'It is heated in winter and cooled in summer.',
  'The temperature stays between 60 and 75 degrees all year.',
];

export const CLOSING_SENTENCES = [
  'Send me your measurements if you’re not sure about the fit.',
  'Short stays and long ones are equally welcome.',
  'We live on site and keep an eye on things.',
  'I usually answer within the hour.',
  'It’s a friendly block where neighbors look out for each other.',
  'Ask me anything before you book.',
];

export const HOUSE_RULES = {
  vehicles: [
    'No repairs or oil changes on site.',
    'No idling, and please keep it quiet after 10 PM.',
    'Use a drip mat under anything with an engine.',
    '',
  ],
  goods: [
    'Closed boxes or bins only, labeled with your name.',
    'Mattresses and upholstery must be wrapped.',
    'No smoking anywhere on the property.',
    '',
  ],
};

export const ACCESS_INSTRUCTIONS = {
  code: (code) => `The keypad is to the right of the entrance. Enter ${code}, then press #.`,
  key: (code) => `Your key is in the lockbox by the gas meter. The combination is ${code}.`,
  host_present: () => 'Message me when you’re 15 minutes away, then ring the top bell.',
  open: () => 'Yours is the spot on the left as you face the building.',
};

const buildHours = (days, opensAt, closesAt) => days.map((day) => ({ day, opensAt, closesAt }));
const WEEKDAYS = [1, 2, 3, 4, 5];
const WEEKEND = [6, 0];

export const ACCESS_SCHEDULES = [
  buildHours([...WEEKDAYS, ...WEEKEND], '07:00', '21:00'),
  [...buildHours(WEEKDAYS, '08:00', '18:00'), ...buildHours([6], '09:00', '14:00')],
  [...buildHours(WEEKDAYS, '17:00', '21:00'), ...buildHours(WEEKEND, '09:00', '19:00')],
];
