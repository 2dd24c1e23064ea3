export const searchRoutes = [
  {
    name: 'SavedSpaces',
    getComponent: () => require('../../screens/SavedSpacesScreen').SavedSpacesScreen,
    path: 'saved',
  },
];
