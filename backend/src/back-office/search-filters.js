import { ACCOUNT_RULES, normalizeEmail } from '@stowhood/domain/account';
import { normalizePhone } from '@stowhood/domain/phone-numbers';
import { isUUID } from 'class-validator';
import { buildSubstringFilter } from '../staff/build-substring-filter.js';

export function buildMemberFilter(text) {
  if (isUUID(text)) return { id: text };
  if (ACCOUNT_RULES.email.pattern.test(text)) return { email: normalizeEmail(text) };
  const phone = normalizePhone(text);
  if (phone) return { phone };
  const substring = buildSubstringFilter(text);
  return { OR: [{ displayName: substring }, { email: substring }] };
}

export function buildListingFilter(text) {
  if (isUUID(text)) return { id: text };
  const substring = buildSubstringFilter(text);
  return { OR: [{ title: substring }, { address: substring }] };
}
