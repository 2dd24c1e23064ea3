import { randomInt } from 'node:crypto';
import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';
import sharp from 'sharp';
import { drawLicenseBack, drawLicenseFront } from './draw-license.js';
import { drawPassportPage } from './draw-passport.js';
import { drawSelfie } from './draw-portrait.js';
import { photographDocument } from './photograph-document.js';

const DOCUMENT_DRAWERS = {
  front: drawLicenseFront,
  back: drawLicenseBack,
  photo_page: drawPassportPage,
};

export const SPECIMENS = {
  good: { label: 'Valid license', documentType: 'license' },
  expired: { label: 'Expired license', documentType: 'license', yearsToExpiry: -1 },
  'under-age': { label: 'License of a 17-year-old', documentType: 'license', age: 17 },
  unreadable: { label: 'Blurred license', documentType: 'license', blurSigma: 7 },
  passport: { label: 'Valid passport', documentType: 'passport' },
};

export function generateDocumentNumber() {
  return `X${randomInt(10_000_000, 100_000_000)}`;
}

/** The fictional holder of the specimen `name` as of `now`, with a new document number. */
export function createHolder(name, now, overrides = {}) {
  const { age = 34, yearsToExpiry = 4 } = SPECIMENS[name];
  return {
    givenName: 'ALEX',
    familyName: 'SAMPLE',
    birthDate: format(addYears(now, -age), 'yyyy-MM-01'),
    expiryDate: format(addYears(now, yearsToExpiry), 'yyyy-MM-01'),
    documentNumber: generateDocumentNumber(),
    skinColor: '#c98f68',
    hairColor: '#33231b',
    hasLongHair: false,
    ...overrides,
  };
}

/** Resolves to a JPEG. `imageKind` is front, back, photo_page or selfie. */
export function renderSpecimenImage(name, imageKind, holder) {
  if (imageKind === 'selfie')
    return sharp(Buffer.from(drawSelfie(holder)))
      .jpeg()
      .toBuffer();
  const { blurSigma } = SPECIMENS[name];
  return photographDocument(DOCUMENT_DRAWERS[imageKind](holder), { blurSigma });
}
