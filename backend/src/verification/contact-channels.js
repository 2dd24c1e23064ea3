/** Keyed by User column. `pendingField` is the Session column that holds an unconfirmed value. */
export const CONTACT_CHANNELS = {
  phone: { label: 'phone number', pendingField: 'pendingPhone' },
  email: { label: 'e-mail address', pendingField: 'pendingEmail' },
};
