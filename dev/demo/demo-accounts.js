/** They sign in like anyone else, with a random code from the toolbox's inbox. */
export const DEMO_ACCOUNTS = {
  host: {
    email: 'host@example.com',
    name: 'Maya Ortiz',
    summary: 'Host with open requests and earnings',
  },
  renter: {
    email: 'renter@example.com',
    name: 'Jordan Lee',
    summary: 'Renter with rentals in every state',
  },
  declined: {
    email: 'declined@example.com',
    name: 'Casey Novak',
    summary: 'Renter whose card always declines',
  },
  staff: {
    email: 'staff@example.com',
    name: 'Sam Okafor',
    summary: 'Console admin with cases to decide',
  },
};
