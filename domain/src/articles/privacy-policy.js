import { DELETED_MEMBER_NAME, SESSION_IDLE_DAYS } from '../account.js';
import { CLAIM_WINDOW_DAYS } from '../claim-rules.js';
import { PUBLIC_POINT_OFFSET_METERS } from '../geo.js';
import { IDENTITY_IMAGE_RETENTION_DAYS, MINIMUM_AGE } from '../identity.js';
import { LEGAL_EDITION } from './shared-text.js';

export const PRIVACY_POLICY = {
  slug: 'privacy',
  icon: 'lock-closed-outline',
  title: 'Privacy policy',
  headline: 'What we know, and who sees it',
  summary:
    'We collect what it takes to run safe rentals between neighbors, and use it for nothing else.',
  edition: LEGAL_EDITION,
  sections: [
    {
      heading: 'In short',
      points: [
        {
          icon: 'eye-off-outline',
          title: 'No ads, no trackers',
          detail: 'We don’t sell your data or share it for advertising.',
        },
        {
          icon: 'location-outline',
          title: 'Your address stays private',
          detail: 'No renter sees it until you approve them.',
        },
        {
          icon: 'download-outline',
          title: 'You’re in control',
          detail: 'Download your data or delete your account in the app.',
        },
      ],
    },
    {
      heading: 'What we collect',
      bullets: [
        'Account: your e-mail address or phone number, name, city, photo and bio, the terms that you accepted, and the model and last use of each signed-in device.',
        'ID check: photos of your document, a selfie, and the name, birth date, expiry date and issuer that we read from the document. Of its number we keep only a keyed hash, which shows whether it has been used before.',
        'Marketplace: your listings and their addresses, saved spaces, requests, rentals, hand-over records, messages, reviews, claims, reports and blocks, with their photos, and our staff’s notes on your account.',
        'Money: payments and payouts, your card’s brand, expiry and last four digits, and your bank’s name and the account’s last four digits. Full numbers go straight to our payment provider and never reach us.',
        'Location: if you allow it, the app uses your position to center the map. We receive the area that you search, and don’t save it with your account.',
        'Network: your IP address, which we store only as a keyed hash, to limit repeated attempts.',
      ],
    },
    {
      heading: 'How we use it',
      paragraphs: [
        'We use your data to sign you in, verify who you are, show spaces, carry messages, move money, decide claims and reports, prevent fraud, and tell you about your account and rentals. We send no marketing.',
        `Software reads your ID and refuses one that has expired or belongs to someone under ${MINIMUM_AGE}. A staff member compares your selfie with the document. We use no face recognition.`,
      ],
    },
    {
      heading: 'What other members see',
      bullets: [
        'Your profile: name, photo, city, bio, join date, badges, rating, reviews, number of completed rentals, and active listings. We never show your e-mail address, phone number or ID.',
        `A listing’s pin, which we move ${PUBLIC_POINT_OFFSET_METERS.min} to ${PUBLIC_POINT_OFFSET_METERS.max} meters at random. A renter sees the exact address only from approval until the rental is over, and private access instructions only once they have paid.`,
        'Chat, item, hand-over and claim photos reach only the people in that rental and our staff, through links that expire. We strip location and camera data from every photo.',
      ],
    },
    {
      heading: 'Who else gets it',
      bullets: [
        'Our support staff, who see accounts, rentals and the conversations behind a claim or report. Their decisions, and each view of an ID photo, are logged.',
        'The providers that host our servers, process payments, and deliver our e-mails and texts.',
        'Your phone’s map provider, Apple or Google, which learns the area that the map shows.',
        'Courts and authorities, when the law requires it or someone’s safety depends on it.',
      ],
    },
    {
      heading: 'How long we keep it',
      bullets: [
        `ID photos and the details read from them are encrypted, and deleted ${IDENTITY_IMAGE_RETENTION_DAYS} days after the decision.`,
        `A device is signed out after ${SESSION_IDLE_DAYS} days without use. Signing out yourself also clears the data that the app keeps on that phone.`,
        'The rest stays for as long as you have an account.',
      ],
    },
    {
      heading: 'When you delete your account',
      paragraphs: [
        'We erase your name, contact details, profile, listings and their photos, ID photos, cards, saved spaces, blocks, notifications, staff notes, and the text of reviews about you. These stay:',
      ],
      bullets: [
        `Records of rentals, payments, payouts, claims and reports, with the address of a rented space, and the reviews that you wrote. They show you as “${DELETED_MEMBER_NAME}”.`,
        'Hand-over notes and our log of staff decisions, with your name and contact details taken out.',
        'Messages and their photos, as they were written, even where they name you.',
        `Your item, hand-over and claim photos, until no claim is open and the ${CLAIM_WINDOW_DAYS} days for filing one are over.`,
        'Your payout account, until we have paid what we owe you and no claim is open or possible.',
        'If you were suspended, keyed hashes of your phone number and ID, so that they can’t be used to join again.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'In Account you can correct your profile, choose your notifications, download your data and delete your account. Location, camera and photo access are yours to turn off in your phone’s settings.',
        'For anything else, or if you can no longer use the app, write to support. We never treat you differently for using a privacy right.',
        `Stowhood is not for anyone under ${MINIMUM_AGE}. When this policy changes, we ask you to accept the new version.`,
      ],
    },
  ],
  relatedSlugs: ['terms'],
};
