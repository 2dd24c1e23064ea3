export const accountRoutes = [
  {
    name: 'EditProfile',
    getComponent: () => require('../../screens/EditProfileScreen').EditProfileScreen,
    path: 'edit-profile',
  },
  {
    name: 'PublicProfile',
    getComponent: () => require('../../screens/PublicProfileScreen').PublicProfileScreen,
    path: 'users/:userId',
  },
  {
    name: 'BlockedUsers',
    getComponent: () => require('../../screens/BlockedUsersScreen').BlockedUsersScreen,
    path: 'blocked-users',
  },
  {
    name: 'DeleteAccount',
    getComponent: () => require('../../screens/DeleteAccountScreen').DeleteAccountScreen,
    path: 'delete-account',
  },
  {
    name: 'Support',
    getComponent: () => require('../../screens/SupportScreen').SupportScreen,
    path: 'support',
  },
  {
    name: 'Article',
    getComponent: () => require('../../screens/ArticleScreen').ArticleScreen,
    path: 'articles/:slug',
    isPublic: true,
  },
];
