/** Low in contrast and color, so that price pins stand out. */
export const MAP_COLORS = {
  light: {
    land: '#efeeea',
    foreignLand: '#e9e9e6',
    water: '#b9d8f0',
    park: '#d0e7c8',
    pitch: '#c0deb7',
    sand: '#f5edd2',
    campus: '#ebe6e2',
    paved: '#eae9e6',
    building: '#e1dfdc',
    railway: '#d0cfd6',
    street: '#ffffff',
    streetCasing: '#e2e0dc',
    avenue: '#ffffff',
    avenueCasing: '#d6d4d3',
    highway: '#fde9b8',
    highwayCasing: '#e8cb8d',
    border: '#b9b5cc',
    countyBorder: '#e0dee0',
    halo: '#f8f8f5',
    townText: '#3b4155',
    areaText: '#6f7394',
    streetText: '#6f7380',
    parkText: '#4b7d50',
    waterText: '#5a8bb5',
  },
  dark: {
    land: '#1b1d24',
    foreignLand: '#17191e',
    water: '#0e2036',
    park: '#192c25',
    pitch: '#1d352b',
    sand: '#2b2a25',
    campus: '#21222b',
    paved: '#1e2028',
    building: '#272a34',
    railway: '#31333f',
    street: '#2c2f3a',
    streetCasing: '#1b1d24',
    avenue: '#3a3e4d',
    avenueCasing: '#17181e',
    highway: '#50526f',
    highwayCasing: '#17181e',
    border: '#4c4f68',
    countyBorder: '#272a33',
    halo: '#16181e',
    townText: '#d5d8e5',
    areaText: '#969bc0',
    streetText: '#959aab',
    parkText: '#73a686',
    waterText: '#557ca8',
  },
};

/**
 * Layers are painted in order. `fill` and `stroke` name a color. `widths` maps zoom levels to
 * stroke widths in pixels; the layer is hidden below the first of them.
 */
export const COUNTRY_LAYERS = [
  { kind: 'foreignLand', fill: 'foreignLand' },
  // Covers the gaps between the two data sets along the US border.
  { kind: 'countryBorder', stroke: 'foreignLand', widths: { 4: 1, 14: 1024 } },
  { kind: 'greatLake', fill: 'water' },
  { kind: 'nation', fill: 'land' },
  { kind: 'countyBorder', stroke: 'countyBorder', widths: { 7: 0.5, 12: 1 } },
  { kind: 'river', stroke: 'water', widths: { 4: 0.5, 9: 1.8 }, maxZoom: 9 },
  { kind: 'lake', fill: 'water' },
  { kind: 'stateBorder', stroke: 'border', widths: { 3: 0.4, 10: 1.2 } },
  { kind: 'countryBorder', stroke: 'border', widths: { 1: 0.4, 8: 1.6 }, maxZoom: 8 },
];

export const LANDUSE_LAYERS = ['campus', 'park', 'pitch', 'sand', 'paved'].map((kind) => ({
  kind,
  fill: kind,
}));

export const WATER_LAYERS = [{ kind: 'water', fill: 'water' }];

const ROADS = [
  { kind: 'alley', stroke: 'street', widths: { 15: 1, 18: 6 } },
  { kind: 'street', stroke: 'street', widths: { 12: 0.5, 13: 1.1, 14: 2.4, 16: 7.5, 18: 22 } },
  { kind: 'collector', stroke: 'avenue', widths: { 11: 0.5, 13: 1.7, 14: 3.4, 16: 10, 18: 26 } },
  { kind: 'ramp', stroke: 'highway', widths: { 12: 0.6, 14: 1.8, 18: 14 } },
  { kind: 'avenue', stroke: 'avenue', widths: { 10: 0.5, 12: 1.7, 14: 5, 16: 13, 18: 34 } },
  { kind: 'highway', stroke: 'highway', widths: { 9: 0.8, 12: 2.2, 14: 5, 16: 12, 18: 36 } },
];

export const ROAD_LAYERS = [
  { kind: 'building', fill: 'building' },
  { kind: 'railway', stroke: 'railway', widths: { 12: 0.4, 18: 2 } },
  ...ROADS.map((road) => ({ ...road, stroke: `${road.stroke}Casing`, isCasing: true })),
  ...ROADS,
];

/** `margin` is the clear space around a label, and `tracking` its letter spacing, in pixels. */
export const LABEL_STYLES = {
  city: { size: 14, weight: 600, color: 'townText', margin: 10 },
  distantCity: { size: 10.5, weight: 600, color: 'townText', margin: 4 },
  town: { size: 11.5, weight: 500, color: 'townText', margin: 16 },
  state: { size: 9.5, weight: 500, color: 'areaText', margin: 0, tracking: 1.2, isUppercase: true },
  neighborhood: {
    size: 10,
    weight: 600,
    color: 'areaText',
    margin: 12,
    tracking: 0.9,
    isUppercase: true,
  },
  water: { size: 11, weight: 500, color: 'waterText', margin: 0, tracking: 0.6, halo: 'water' },
  park: { size: 10.5, weight: 500, color: 'parkText', margin: 4 },
  avenue: { size: 10, weight: 500, color: 'streetText', margin: 4 },
  street: { size: 9.5, weight: 500, color: 'streetText', margin: 6 },
};
