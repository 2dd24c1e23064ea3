import { getPhoneCountry } from '@stowhood/domain/phone-numbers';
import { DeliveryError } from './delivery-error.js';

const TIMEOUT_MS = 10_000;
// Other 4xx statuses concern our credentials, URL or rate, which can be fixed.
const PERMANENT_REFUSAL_STATUSES = [400, 410, 413, 414, 422];

export class SmsClient {
  constructor({ SMS_URL_TEMPLATE, SMS_COUNTRIES }) {
    this.urlTemplate = SMS_URL_TEMPLATE;
    this.countries = SMS_COUNTRIES;
  }

  canReachPhone(phone) {
    return this.countries.includes(getPhoneCountry(phone));
  }

  /** Throws a DeliveryError unless the gateway accepts the SMS. */
  async sendSms({ to, text }) {
    const url = this.urlTemplate
      .replace('{to}', encodeURIComponent(to))
      .replace('{text}', encodeURIComponent(text));
    const { ok, status } = await sendRequest(url);
    if (!ok) {
      throw new DeliveryError(`SMS gateway responded with status ${status}`, {
        isPermanent: PERMANENT_REFUSAL_STATUSES.includes(status),
      });
    }
  }
}

async function sendRequest(url) {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    await response.body?.cancel();
    return response;
  } catch (error) {
    throw new DeliveryError(`SMS request failed with ${error.cause?.code ?? error.name}`);
  }
}
