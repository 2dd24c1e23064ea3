/** They sign in like anyone else, with a random code from the toolbox's inbox. */
export const DEMO_ACCOUNTS = {
  host: {
    email: 'host@example.com',
    name: 'Maya Ortiz',
    summary: 'Host with five listings, open requests and months of earnings.',
  },
  renter: {
    email: 'renter@example.com',
    name: 'Jordan Lee',
    summary: 'Renter with a good card, saved spaces and rentals in every state.',
  },
  declined: {
    email: 'declined@example.com',
    name: 'Casey Novak',
    summary: 'Renter whose card declines when a host approves.',
  },
  staff: {
    email: 'staff@example.com',
    name: 'Sam Okafor',
    summary: 'Admin of the staff console, with ID checks, reports and claims to decide.',
  },
};
