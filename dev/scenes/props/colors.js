export const WHITE = '#f8f5ee';
export const CHARCOAL = '#33364a';
export const STEEL = '#aab2c0';
export const BRASS = '#e0b04f';

export const ACCENTS = [
  '#e2614b',
  '#f0b13c',
  '#2f8f8a',
  '#4f5fd0',
  '#e98a6b',
  '#5a9a62',
  '#31507f',
  '#c8506e',
  '#62a9d6',
];
export const WOODS = ['#d9a86c', '#c58c55', '#e5c191', '#a8703f', '#cf9a6a'];
export const CARDBOARDS = ['#d9a869', '#cf9a5b', '#e3b97f', '#c89155'];
export const BRICKS = ['#b9604a', '#c9795a', '#9f5345', '#dcb58a', '#8f6a62'];
export const SIDINGS = [
  '#7fa6c4',
  '#f0e5cf',
  '#93b096',
  '#f0cd78',
  '#4f6f96',
  '#d98a72',
  '#5f9794',
  '#b9544a',
  '#c5ccd6',
  '#56607a',
];
export const WALL_PAINTS = [
  '#f2e6d2',
  '#c2d8c9',
  '#bfd5e8',
  '#f3cfbc',
  '#f4dfa4',
  '#d6cfec',
  '#8fb5b2',
  '#e9eaee',
  '#e3ab92',
  '#90a6c9',
];
export const CONCRETES = ['#cfccc8', '#bfc3ca', '#d9d0c2', '#b4bcc2'];
export const CAR_PAINTS = [
  '#d9463e',
  '#4a84e0',
  '#eef0f2',
  '#f2b632',
  '#2f8a7e',
  '#a3adbf',
  '#8ec5dc',
  '#e98345',
];
