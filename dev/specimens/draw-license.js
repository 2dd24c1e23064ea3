import bwipjs from 'bwip-js';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { drawGuilloche } from './draw-guilloche.js';
import { drawPortrait } from './draw-portrait.js';
import { drawField, drawSpecimenMark, drawText } from './draw-text.js';
import { encodeAamva, STATE_CODE } from './encode-aamva.js';

// An ID-1 card at 300 dpi.
const CARD_SIZE = { width: 1012, height: 638 };
const NOTICE = 'SPECIMEN · FICTIONAL DATA · NOT A GOVERNMENT DOCUMENT';

function drawCard(content) {
  const markup = `
    <rect width="1012" height="638" rx="38" fill="#f2f7fb"/>
    ${drawGuilloche({ ...CARD_SIZE, color: '#cfe0ee' })}
    ${content}
    ${drawText(NOTICE, { x: 44, y: 606, size: 21, font: 'bold', color: '#c2182b' })}`;
  return { ...CARD_SIZE, markup };
}

function formatDate(date) {
  return format(parseISO(date), 'MM/dd/yyyy');
}

/** Returns `{ width, height, markup }`, for `photographDocument`. */
export function drawLicenseFront(holder) {
  return drawCard(`
    <path d="M0 116V38A38 38 0 0 1 38 0h936a38 38 0 0 1 38 38v78z" fill="#14507a"/>
    <rect y="116" width="1012" height="8" fill="#e5b342"/>
    ${drawText('STATE OF FRANKLIN', { x: 44, y: 78, size: 50, font: 'bold', color: '#fff' })}
    ${drawText('DRIVER LICENSE', { x: 726, y: 72, size: 30, color: '#f6dd9c' })}
    ${drawPortrait(holder, { x: 44, y: 164, scale: 1 })}
    ${drawField('LICENSE NO.', holder.documentNumber, 384, 184)}
    ${drawField('CLASS', 'D', 720, 184)}
    ${drawField('FAMILY NAME', holder.familyName, 384, 265)}
    ${drawField('GIVEN NAME', holder.givenName, 384, 346)}
    ${drawField('DATE OF BIRTH', formatDate(holder.birthDate), 384, 427)}
    ${drawField('EXPIRES', formatDate(holder.expiryDate), 720, 427)}
    ${drawField('ADDRESS', `100 SAMPLE ST, ANYTOWN, ${STATE_CODE}`, 384, 508)}
    ${drawSpecimenMark({ x: 350, y: 470, size: 120 })}`);
}

export function drawLicenseBack(holder, aamvaVersion = 10) {
  const text = encodeAamva(holder, aamvaVersion);
  const barcode = bwipjs
    .toSVG({ bcid: 'pdf417', text, columns: 11, eclevel: 5 })
    .replace('<svg ', '<svg x="76" y="186" width="860" height="230" preserveAspectRatio="none" ');
  return drawCard(`
    <rect y="44" width="1012" height="96" fill="#22262e"/>
    <rect x="44" y="164" width="924" height="274" rx="8" fill="#fff"/>
    ${barcode}
    ${drawField('CLASS', 'D · Passenger vehicles', 44, 492)}
    ${drawField('RESTRICTIONS', 'None', 450, 492)}
    ${drawText('SPECIMEN', { x: 660, y: 526, size: 58, font: 'bold', color: '#d11a2a' })}`);
}
