import { ArticleScreen } from '../../screens/ArticleScreen';
import { BlockedUsersScreen } from '../../screens/BlockedUsersScreen';
import { DeleteAccountScreen } from '../../screens/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/EditProfileScreen';
import { PublicProfileScreen } from '../../screens/PublicProfileScreen';
import { SupportScreen } from '../../screens/SupportScreen';

export const accountRoutes = [
  { name: 'EditProfile', component: EditProfileScreen, path: 'edit-profile' },
  { name: 'PublicProfile', component: PublicProfileScreen, path: 'users/:userId' },
  { name: 'BlockedUsers', component: BlockedUsersScreen, path: 'blocked-users' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'delete-account' },
  { name: 'Support', component: SupportScreen, path: 'support' },
  { name: 'Article', component: ArticleScreen, path: 'articles/:slug', isPublic: true },
];
