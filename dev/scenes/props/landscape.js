import { IMAGE_SIZE } from '../engine/camera.js';
import { buildEllipse } from '../engine/painter.js';
import { lightenColor, mapRange } from '../engine/svg.js';
import { drawSpeckles } from './surfaces.js';

const SEASONS = [
  { grass: '#8cc063', foliage: ['#4f9d5b', '#6db257', '#3c8a62'] },
  { grass: '#7ab86c', foliage: ['#3f8f5f', '#82ba56', '#57a373'] },
  { grass: '#9bcb70', foliage: ['#f2aec2', '#8cc463', '#f6c9d4', '#6db26a'] },
  { grass: '#b1b964', foliage: ['#e8903a', '#d8603c', '#efbb45', '#97a549'] },
];

/** Paints the sky, a distant skyline and the lawn. Returns the season: `{ grass, foliage }`. */
export function addLandscape(scene) {
  const { random, light, ground, painter } = scene;
  const { horizon } = scene.camera;
  const { width, height } = IMAGE_SIZE;
  const season = random.pick(SEASONS);
  const drawTreeLine = (color, maxRadius) =>
    mapRange(
      0,
      width + 40,
      36,
      (x) =>
        `<circle cx="${x}" cy="${horizon - random.float(0, maxRadius)}" r="${random.float(0.6, 1) * maxRadius}" fill="${color}"/>`,
    );

  scene.backdrop.push(
    `<rect width="${width}" height="${horizon + 1}" fill="url(#sky)"/>`,
    light.hasStars &&
      mapRange(
        0,
        50,
        1,
        () =>
          `<circle cx="${random.float(0, width)}" cy="${random.float(0, 300)}" r="${random.float(0.7, 2)}" fill="white" fill-opacity=".8"/>`,
      ),
    `<g transform="translate(${random.float(100, 1100)} ${horizon * random.float(0.15, 0.4)})"><circle r="190" fill="url(#glow)"/><circle r="${light.hasStars ? 24 : 38}" fill="#fff8e1"/></g>`,
    mapRange(0, width, 330, (x) => drawCloud(scene, x)),
    mapRange(0, width, 46, (x) => {
      const towerHeight = random.float(60, 150) + (random.boolean(0.25) ? 110 : 0);
      return `<rect x="${x}" y="${horizon - towerHeight}" width="${random.float(30, 56)}" height="${towerHeight}" fill="${light.haze}" fill-opacity=".6"/>`;
    }),
    drawTreeLine(painter.shadeColor('#8fb5a0'), 48),
    drawTreeLine(painter.shadeColor('#679a7c'), 28),
    `<rect y="${horizon}" width="${width}" height="${height}" fill="${ground.shadeColor(season.grass)}"/>`,
    ground.drawRectangles(
      mapRange(-80, 80, 6, (x) => [x, -50, 3, 120]),
      lightenColor(season.grass, -0.025),
    ),
    drawSpeckles(ground, [-35, -32, 70, 40], season.grass, { count: 400, size: 0.2 }),
  );
  return season;
}

function drawCloud({ random, light, camera }, x) {
  return `<path d="M-110 0a26 26 0 0 1 34-25a42 42 0 0 1 76-20a34 34 0 0 1 56 16a30 30 0 0 1 46 29Z" fill="${light.cloud}"
    fill-opacity="${random.float(0.45, 0.9)}" transform="translate(${x + random.float(0, 240)} ${camera.horizon * random.float(0.16, 0.58)}) scale(${random.float(0.5, 1.3)})"/>`;
}

// Three tiers of leaves in a unit circle, each smaller, lighter and nearer to the sun.
function drawFoliage(painter, color) {
  const { random, light, scene } = painter;
  const sunSide = Math.sign(light.direction[0]) * scene.camera.horizontalSign;
  return [
    [-0.09, 0.72, 0.3],
    [0, 0.56, 0.24],
    [0.07, 0.36, 0.15],
  ].map(([lightness, spread, radius], tier) => {
    const [centerX, centerY] = [sunSide * tier * 0.13, -tier * 0.16];
    const circles = mapRange(0, 2 * Math.PI, 0.42, (angle) => {
      const distance = spread * random.float(0.65, 1.1);
      return `<circle cx="${centerX + Math.cos(angle) * distance}" cy="${centerY + Math.sin(angle) * distance * 0.85}" r="${radius * random.float(0.6, 1.15)}"/>`;
    });
    return [
      `<g fill="${painter.shadeColor(lightenColor(color, lightness))}"><circle cx="${centerX}" cy="${centerY}" r="${spread * 0.8}"/>`,
      circles,
      '</g>',
    ];
  });
}

function castRoundShadow(painter, height, radius) {
  painter.scene.castShadow(
    buildEllipse([0, 0], radius).map(([x, z]) => painter.toWorld([x, height, z])),
  );
}

export function drawTree(painter, { season }) {
  const { random } = painter;
  const radius = random.float(5.5, 8.5);
  const trunk = painter.drawLathe(
    [
      [0.6, 0],
      [0.3, radius * 1.5],
    ],
    '#7a553f',
  );
  if (random.boolean(0.22)) {
    return [
      trunk,
      mapRange(0, 4, 1, (tier) =>
        painter.drawLathe(
          [
            [radius * (0.68 - tier * 0.13), 3.5 + tier * 4],
            [0.05, 11.5 + tier * 3.6],
          ],
          lightenColor('#2f7560', tier * 0.025),
        ),
      ),
    ];
  }
  castRoundShadow(painter, radius * 1.7, radius * 0.85);
  return [
    trunk,
    painter.drawSprite(
      [0, radius * 1.9, 0],
      drawFoliage(painter, random.pick(season.foliage)),
      radius,
    ),
  ];
}

export function drawShrub(painter, { radius = 1.7 }) {
  const { random } = painter;
  const blossomColor = painter.shadeColor(
    random.pick(['#ffffff', '#f78fb0', '#ffd65c', '#b9a0f5']),
  );
  const blossoms = mapRange(
    0,
    random.pick([0, 18]),
    1,
    () =>
      `<circle cx="${random.float(-0.7, 0.7)}" cy="${random.float(-0.65, 0.35)}" r="${random.float(0.04, 0.08)}" fill="${blossomColor}"/>`,
  );
  castRoundShadow(painter, radius * 0.4, radius);
  return painter.drawSprite(
    [0, radius * 0.65, 0],
    [drawFoliage(painter, random.pick(['#4a9560', '#63a656', '#3d8566'])), blossoms],
    radius * random.float(0.85, 1.15),
  );
}
