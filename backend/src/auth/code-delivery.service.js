import { Dependencies, Injectable } from '@nestjs/common';
import { CODE_RESEND_SECONDS, CODE_TTL_MINUTES } from '@stowhood/domain/account';
import { secondsInHour } from 'date-fns/constants';
import { UnavailableError, ValidationError } from '../http/api-errors.js';
import { MailClient } from '../integrations/mail-client.js';
import { SmsClient } from '../integrations/sms-client.js';
import { renderCodeMail } from '../mail/code-mail.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { SETTINGS } from '../settings/settings.js';

const RESEND_LIMIT = {
  name: 'code-resend',
  maxHits: 1,
  windowSeconds: CODE_RESEND_SECONDS,
  message: 'We just sent you a code.',
};
const HOURLY_LIMIT = { windowSeconds: secondsInHour, message: 'That’s too many codes for now.' };
const DESTINATION_LIMIT = { ...HOURLY_LIMIT, name: 'codes-per-destination', maxHits: 5 };
const ACCOUNT_LIMIT = { ...HOURLY_LIMIT, name: 'codes-per-account', maxHits: 10 };

@Injectable()
@Dependencies(MailClient, SmsClient, RateLimitsService, SETTINGS)
export class CodeDeliveryService {
  constructor(mail, sms, rateLimits, settings) {
    this.mail = mail;
    this.sms = sms;
    this.rateLimits = rateLimits;
    this.ipLimit = {
      ...HOURLY_LIMIT,
      name: 'codes-per-ip',
      maxHits: settings.CODES_PER_IP_PER_HOUR,
    };
  }

  /** Throws unless the destination is reachable and every rate limit has room. */
  async reserveDelivery({ purpose, email, phone, userId }, ipAddress) {
    if (phone && !this.sms.canReachPhone(phone)) {
      throw new ValidationError({ phone: 'We can’t send texts to that country yet.' });
    }
    await this.rateLimits.consumeHit(this.ipLimit, ipAddress);
    await this.rateLimits.consumeHit(RESEND_LIMIT, [purpose, email ?? phone]);
    if (userId) await this.rateLimits.consumeHit(ACCOUNT_LIMIT, userId);
    await this.rateLimits.consumeHit(DESTINATION_LIMIT, email ?? phone);
  }

  async deliverCode({ purpose, email, phone }, code) {
    const subject = `${code} is your Stowhood code`;
    const text = `${subject}. It expires in ${CODE_TTL_MINUTES} minutes. Never share it.`;
    try {
      if (email) await this.mail.sendMail({ to: email, ...renderCodeMail(subject, code) });
      else await this.sms.sendSms({ to: phone, text });
    } catch (error) {
      if (error.isPermanent) throw buildUndeliverableError(email);
      await this.rateLimits.refundHit(RESEND_LIMIT, [purpose, email ?? phone]);
      await this.rateLimits.refundHit(DESTINATION_LIMIT, email ?? phone);
      throw new UnavailableError('We couldn’t send your code. Please try again.', error);
    }
  }
}

function buildUndeliverableError(email) {
  const fields = email
    ? { email: 'We can’t send e-mail to that address. Check it for typos.' }
    : { phone: 'We can’t send texts to that number. Check it, or use a mobile number.' };
  return new ValidationError(fields, 'undeliverable');
}
