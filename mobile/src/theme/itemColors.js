/** The colors of drawn items. They stand out on the floor of a plan in both color schemes. */
export const ITEM_COLORS = {
  paint: '#5b5eed',
  paintHighlight: '#8b93f9',
  glass: '#c7e3fd',
  darkGlass: '#39407f',
  shell: '#fbfcff',
  shellShade: '#d3daf0',
  metal: '#8f9ab3',
  tire: '#475069',
  headlight: '#fde68a',
  taillight: '#f87171',
  wood: '#e8c9a0',
  cardboard: '#e9a85c',
  cardboardShade: '#d69244',
  tape: '#f8dcb0',
  upholstery: '#23a37a',
  cushion: '#6fd6b0',
};
