import { SavedSpacesScreen } from '../../screens/SavedSpacesScreen';

export const searchRoutes = [{ name: 'SavedSpaces', component: SavedSpacesScreen, path: 'saved' }];
