import { getPhoneCountry } from '@stowhood/domain/account';

const TIMEOUT_MS = 10_000;

export class SmsClient {
  constructor({ SMS_URL_TEMPLATE, SMS_COUNTRIES }) {
    this.urlTemplate = SMS_URL_TEMPLATE;
    this.countries = SMS_COUNTRIES;
  }

  canReachPhone(phone) {
    return this.countries.includes(getPhoneCountry(phone));
  }

  async sendSms({ to, text }) {
    const url = this.urlTemplate
      .replace('{to}', encodeURIComponent(to))
      .replace('{text}', encodeURIComponent(text));
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`SMS gateway responded with status ${response.status}`);
  }
}
