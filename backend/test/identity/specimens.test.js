import { submitIdentityCheck } from '@stowhood/dev/fixtures/identity.js';
import { createUnverifiedMember } from '@stowhood/dev/fixtures/members.js';
import { drawLicenseBack } from '@stowhood/dev/specimens/draw-license.js';
import { drawPassportPage } from '@stowhood/dev/specimens/draw-passport.js';
import { photographDocument } from '@stowhood/dev/specimens/photograph-document.js';
import { createHolder } from '@stowhood/dev/specimens/specimens.js';
import sharp from 'sharp';
import { estimateTiltDegrees } from '../../src/identity/reading/estimate-tilt.js';
import { readDocument } from '../../src/identity/reading/read-document.js';
import { setUpTestStack } from '../support/test-stack.js';
import { createBlankPhoto, getVerificationStatus } from './support.js';

const stack = setUpTestStack();

describe('the reader', () => {
  const today = '2027-01-11';
  const dates = { birthDate: '1988-12-05', expiryDate: '2031-03-27' };
  const holder = createHolder('good', new Date(today), { ...dates, documentNumber: 'X40318276' });

  test.each([
    ['license', drawLicenseBack, 'FK'],
    ['passport', drawPassportPage, 'UTO'],
  ])('reads a tilted and turned %s', async (documentType, drawDocument, issuer) => {
    const conditions = { widthFraction: 0.7, tiltDegrees: -6, turnDegrees: 90 };
    const photo = await photographDocument(drawDocument(holder), conditions);

    const fields = await readDocument(photo, { documentType, today });

    expect(fields).toEqual({
      ...dates,
      documentNumber: 'X40318276',
      fullName: 'ALEX SAMPLE',
      issuer,
    });
  });

  test.each([-11, 5])('estimates a license’s tilt of %i° to within 2°', async (tiltDegrees) => {
    const photo = await photographDocument(drawLicenseBack(holder), { tiltDegrees });
    const { data, info } = await sharp(photo)
      .grayscale()
      .raw()
      .toBuffer({ resolveWithObject: true });

    expect(Math.abs(estimateTiltDegrees(data, info) - tiltDegrees)).toBeLessThan(2);
  });

  test.each(['license', 'passport'])('finds no %s in a blank photo', async (documentType) => {
    expect(await readDocument(await createBlankPhoto(), { documentType, today })).toBeNull();
  });

  test('gives up on a readable photo at its timeout', async () => {
    const photo = await photographDocument(drawLicenseBack(holder));

    expect(await readDocument(photo, { documentType: 'license', today, timeoutMs: 1 })).toBeNull();
  });
});

test.each([
  ['good', { idStatus: 'in_review', idVerified: false }],
  ['expired', { idStatus: 'rejected', rejectionReason: expect.stringContaining('expired') }],
  ['under-age', { idStatus: 'rejected', rejectionReason: expect.stringContaining('at least 18') }],
])('the %s specimen has its outcome in the hosted flow', async (specimen, expectedStatus) => {
  const member = await createUnverifiedMember(stack);

  await submitIdentityCheck(stack, member, { specimen });

  expect(await getVerificationStatus(member)).toMatchObject(expectedStatus);
});
