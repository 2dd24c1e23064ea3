import { createRandom } from './engine/random.js';
import { encodeJpeg, lightenColor, mapRange } from './engine/svg.js';
import { ACCENTS, BRASS, CHARCOAL, WALL_PAINTS, WHITE } from './props/colors.js';

const AVATAR_SIZE = 512;
const COLORINGS = [
  {
    skinTones: ['#f8d5bd', '#f0c09f', '#e8b48e'],
    hairColors: ['#241d24', '#3d2a22', '#5f3b25', '#94502b', '#c4913f', '#b4b2b8'],
  },
  {
    skinTones: ['#d0966b', '#b0754d', '#8d5a38'],
    hairColors: ['#241d24', '#241d24', '#2f211f', '#3d2a22', '#b4b2b8'],
  },
];

// Shapes are on a 100 × 100 canvas. `back` is behind the head and `front` over it.
const SIDE_PART =
  '<path d="M30 47C25 25 38 18 51 18S76 26 70 47C68 38 64 34 59 29C52 36 38 35 30 47Z"/>';
const CENTER_PART =
  '<path d="M29 50C25 26 38 18 50 18S75 26 71 50C67 39 56 36 50 28C44 36 33 39 29 50Z"/>';
const drawCurls = (radius, size) =>
  mapRange(
    -0.15,
    Math.PI + 0.2,
    0.34,
    (angle) =>
      `<circle cx="${50 + radius * Math.cos(angle)}" cy="${38 - radius * 0.8 * Math.sin(angle)}" r="${size}"/>`,
  ).join('');
const HAIRSTYLES = {
  short: [
    {
      front:
        '<path d="M31 46C26 30 32 22 39 21C46 12 68 15 68 26C73 30 71 39 69 46L66 34C56 35 44 33 38 30C34 34 33 40 31 46Z"/>',
    },
    { front: '<path d="M31 44C28 26 39 21 50 21S72 26 69 44L65 32Q50 28 35 32Z"/>' },
    { front: drawCurls(17, 5.2) },
    { front: SIDE_PART },
  ],
  long: [
    {
      back: '<path d="M29 38C22 60 26 66 21 78Q50 92 79 78C74 66 78 60 71 38Z"/>',
      front: CENTER_PART,
    },
    { back: '<path d="M29 36C23 52 24 64 30 69H70C76 64 77 52 71 36Z"/>', front: SIDE_PART },
    { back: '<circle cx="50" cy="16" r="9"/>', front: CENTER_PART },
    { back: `<circle cx="50" cy="41" r="27"/>${drawCurls(23, 9)}`, front: drawCurls(17, 5) },
    { back: '<path d="M62 26C84 28 74 56 82 74C66 74 64 56 62 26Z"/>', front: SIDE_PART },
  ],
};

/** Resolves to a square JPEG portrait. `hairLength` is "short" or "long"; by default `seed` decides. */
export function renderAvatar(seed, { hairLength } = {}) {
  const random = createRandom(`avatar:${seed}`);
  const length = hairLength ?? random.pick(Object.keys(HAIRSTYLES));
  const { back = '', front } = random.pick(HAIRSTYLES[length]);
  const { skinTones, hairColors } = random.pick(COLORINGS);
  const [skin, hair, background] = [skinTones, hairColors, WALL_PAINTS].map(random.pick);
  const skinShadow = lightenColor(skin, -0.08);

  const portrait = [
    `<rect width="100" height="100" fill="${background}"/><circle cx="50" cy="52" r="39" fill="white" fill-opacity=".28"/>`,
    `<g transform="rotate(${random.float(-5, 5)} 50 80)"><g fill="${lightenColor(hair, -0.03)}">${back}</g>`,
    drawShoulders(random, skinShadow),
    `<g fill="${skinShadow}"><circle cx="31" cy="49" r="4"/><circle cx="69" cy="49" r="4"/></g>`,
    `<path d="M31 42C31 18 69 18 69 42C70 60 61 69 50 69S30 60 31 42Z" fill="${skin}"/>`,
    length === 'short' &&
      random.boolean(0.4) &&
      `<path d="M31 47C30 64 40 72 50 72S70 64 69 47C67 55 63 57 59 55.5Q50 52.5 41 55.5C37 57 33 55 31 47Z" fill="${hair}"/>`,
    drawFace(random, { skin, hair }),
    `<g fill="${hair}">${front}</g>`,
    length === 'long' &&
      random.boolean(0.6) &&
      `<g fill="none" stroke="${BRASS}"><circle cx="30.5" cy="55" r="2.4"/><circle cx="69.5" cy="55" r="2.4"/></g>`,
    random.boolean(0.3) &&
      `<g fill="white" fill-opacity=".15" stroke="${CHARCOAL}" stroke-width="1.1"><circle cx="41.5" cy="46.5" r="6"/><circle cx="58.5" cy="46.5" r="6"/><path d="M47.5 46Q50 44.5 52.5 46"/></g>`,
    '</g>',
  ];
  return encodeJpeg([`<g transform="scale(${AVATAR_SIZE / 100})">`, portrait, '</g>'], {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
  });
}

function drawShoulders(random, neckColor) {
  const color = random.pick(ACCENTS);
  const collar = random.pick([
    `<path d="M41 74Q50 86 59 74" fill="none" stroke="${lightenColor(color, -0.1)}" stroke-width="3"/>`,
    `<path d="M42 71L50 81L43 86L37 75ZM58 71L50 81L57 86L63 75Z" fill="${WHITE}"/>`,
    `<path d="M41 74Q50 86 59 74L57 106H43Z" fill="${WHITE}"/><path d="M41 73L45 98L34 82ZM59 73L55 98L66 82Z" fill="${lightenColor(color, -0.1)}"/>`,
  ]);
  return `<path d="M13 106C13 82 28 77 42 73H58C72 77 87 82 87 106Z" fill="${color}"/><path d="M43 62H57L58 75Q50 87 42 75Z" fill="${neckColor}"/>${collar}`;
}

function drawFace(random, { skin, hair }) {
  const mouth = random.pick([
    '<path d="M43 57.5Q50 59 57 57.5C55 65.5 45 65.5 43 57.5Z" fill="#8c3540"/><path d="M44 58.2Q50 59.5 56 58.2L55 60.4Q50 61.8 45 60.4Z" fill="white"/>',
    '<path d="M44 58.5Q50 64 56 58.5" fill="none" stroke="#a8474d" stroke-width="1.6"/>',
  ]);
  const eyes = [42, 58].map(
    (
      x,
    ) => `<ellipse cx="${x}" cy="46.5" rx="1.8" ry="2.2" fill="#2a2028"/><circle cx="${x + 0.6}" cy="45.7" r=".6" fill="white"/>
    <path d="M${x - 3.5} 41Q${x} 38.8 ${x + 3.5} 41" fill="none" stroke="${lightenColor(hair, -0.08)}" stroke-width="1.3"/>`,
  );
  return [
    '<g fill="#ee6f6a" fill-opacity=".2"><circle cx="37.5" cy="53" r="3.5"/><circle cx="62.5" cy="53" r="3.5"/></g>',
    eyes,
    `<path d="M47.5 53Q50 55 52.5 53" fill="none" stroke="${lightenColor(skin, -0.17)}" stroke-width="1.2"/>`,
    mouth,
  ];
}
