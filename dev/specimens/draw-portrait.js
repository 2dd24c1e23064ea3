import { drawText } from './draw-text.js';

/** A head and shoulders in a 300 × 380 box. */
function drawPerson({ skinColor, hairColor, hasLongHair }, shirtColor) {
  const longHair = `<path d="M66 160c-6-150 174-150 168 0l10 140H56z" fill="${hairColor}"/>`;
  return `
    ${hasLongHair ? longHair : ''}
    <path d="M8 380c4-62 48-82 108-94h68c60 12 104 32 108 94z" fill="${shirtColor}"/>
    <path d="M120 230h60v60c-10 34-50 34-60 0z" fill="${skinColor}"/>
    <path d="M120 240h60v24c-18 20-42 20-60 0z" opacity="0.14"/>
    <g fill="${skinColor}">
      <ellipse cx="80" cy="172" rx="11" ry="18"/><ellipse cx="220" cy="172" rx="11" ry="18"/>
      <path d="M80 150c0-110 140-110 140 0 0 70-30 110-70 110s-70-40-70-110z"/>
    </g>
    <path d="M76 164C54 20 248 18 224 164c-6-28-14-44-28-58-30 14-66 16-98 10-12 12-18 28-22 48z" fill="${hairColor}"/>
    <g fill="#fff"><ellipse cx="121" cy="166" rx="13" ry="7.5"/><ellipse cx="179" cy="166" rx="13" ry="7.5"/></g>
    <g fill="#2b1d16"><circle cx="121" cy="166" r="6.5"/><circle cx="179" cy="166" r="6.5"/></g>
    <g fill="none" stroke-linecap="round" stroke-width="4">
      <path d="M105 148q16-9 32-2M163 146q16-7 32 2" stroke="${hairColor}"/>
      <path d="M139 198q11 9 22 0" stroke="#000" opacity="0.22"/>
      <path d="M128 221q22 14 44 0" stroke="#8f3f3a"/>
    </g>`;
}

/** The holder's photo as it is printed on a document. */
export function drawPortrait(holder, { x, y, scale }) {
  return `
    <g transform="translate(${x} ${y}) scale(${scale})">
      <rect width="300" height="380" fill="#c9def2"/>${drawPerson(holder, '#39465e')}
    </g>`;
}

/** Returns a whole SVG image of the holder at home. */
export function drawSelfie(holder) {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
      <rect width="900" height="1200" fill="#e9dfd0"/>
      <rect x="-20" y="150" width="250" height="520" fill="#cfe7f7" stroke="#fffdf8" stroke-width="24"/>
      <path d="M100 150v520M0 410h230" stroke="#fffdf8" stroke-width="14"/>
      <rect x="720" y="240" width="220" height="270" fill="#8fb3a0" stroke="#7a5a3c" stroke-width="16"/>
      <g transform="translate(0 80) scale(3) rotate(-2 150 200)">${drawPerson(holder, '#2f7d6b')}</g>
      <rect x="285" y="40" width="330" height="76" rx="12" fill="#d11a2a"/>
      ${drawText('SPECIMEN', { x: 315, y: 97, size: 52, font: 'bold', color: '#fff' })}
    </svg>`;
}
