import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { drawGuilloche } from './draw-guilloche.js';
import { drawPortrait } from './draw-portrait.js';
import { drawField, drawSpecimenMark, drawText } from './draw-text.js';
import { COUNTRY_CODE, encodeMrz } from './encode-mrz.js';

// A TD3 page at 10 units per millimeter. The zone has 10 characters to the inch.
const PAGE_SIZE = { width: 1250, height: 880 };
const MRZ_STYLE = { x: 68, size: 35, pitch: 25.4, font: 'ocrB', color: '#15171c' };
const NOTICE = 'SPECIMEN · FICTIONAL DATA · NOT A TRAVEL DOCUMENT';

function formatDate(date) {
  return format(parseISO(date), 'dd MMM yyyy').toUpperCase();
}

/** Returns `{ width, height, markup }`, for `photographDocument`. */
export function drawPassportPage(holder) {
  const [nameLine, dataLine] = encodeMrz(holder);
  const markup = `
    <rect width="1250" height="880" rx="30" fill="#f7f1e6"/>
    ${drawGuilloche({ width: 1250, height: 660, color: '#e6d5c3' })}
    ${drawText('PASSPORT', { x: 68, y: 104, size: 40, color: '#6d2336' })}
    ${drawText('REPUBLIC OF UTOPIA', { x: 450, y: 106, size: 56, font: 'bold', color: '#6d2336' })}
    ${drawPortrait(holder, { x: 68, y: 156, scale: 1.1 })}
    ${drawField('TYPE', 'P', 450, 176)}
    ${drawField('CODE', COUNTRY_CODE, 600, 176)}
    ${drawField('PASSPORT NO.', holder.documentNumber, 840, 176)}
    ${drawField('SURNAME', holder.familyName, 450, 266)}
    ${drawField('GIVEN NAMES', holder.givenName, 450, 356)}
    ${drawField('DATE OF BIRTH', formatDate(holder.birthDate), 450, 446)}
    ${drawField('NATIONALITY', 'UTOPIAN', 840, 446)}
    ${drawField('DATE OF EXPIRY', formatDate(holder.expiryDate), 450, 536)}
    ${drawField('AUTHORITY', 'SAMPLE OFFICE', 840, 536)}
    ${drawSpecimenMark({ x: 430, y: 500, size: 146 })}
    ${drawText(NOTICE, { x: 68, y: 640, size: 24, font: 'bold', color: '#c2182b' })}
    ${drawText(nameLine, { ...MRZ_STYLE, y: 742 })}
    ${drawText(dataLine, { ...MRZ_STYLE, y: 805 })}`;
  return { ...PAGE_SIZE, markup };
}
