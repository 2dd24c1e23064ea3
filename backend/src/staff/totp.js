import { Secret, TOTP } from 'otpauth';

// One step either way allows for clock drift and typing time.
const ACCEPTED_STEP_WINDOW = 1;

/** Returns a new base32 `totpSecret`, and the `totpUri` that authenticator apps scan. */
export function generateTotpEnrollment(email) {
  const secret = new Secret();
  const totpUri = new TOTP({ issuer: 'Stowhood', label: email, secret }).toString();
  return { totpSecret: secret.base32, totpUri };
}

/** Returns the time step that `code` belongs to, or null when it is not valid around `now`. */
export function findTotpStep(totpSecret, code, now) {
  const totp = new TOTP({ secret: totpSecret });
  const timestamp = now.getTime();
  const stepOffset = totp.validate({ token: code, timestamp, window: ACCEPTED_STEP_WINDOW });
  return stepOffset === null ? null : totp.counter({ timestamp }) + stepOffset;
}
