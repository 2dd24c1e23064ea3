import { Admin, Resource } from 'react-admin';
import { authProvider } from './api/authProvider';
import { dataProvider } from './api/dataProvider';
import { queryClient } from './api/queryClient';
import { AuditLogPage } from './audit/AuditLogPage';
import { IdentityQueuePage } from './identity/IdentityQueuePage';
import { ConsoleLayout } from './layout/ConsoleLayout';
import { SignInPage } from './signIn/SignInPage';
import { TeamPage } from './team/TeamPage';
import { THEMES } from './theme/themes';

export function App() {
  return (
    <Admin
      authProvider={authProvider}
      dataProvider={dataProvider}
      queryClient={queryClient}
      layout={ConsoleLayout}
      loginPage={SignInPage}
      lightTheme={THEMES.light}
      darkTheme={THEMES.dark}
      disableTelemetry
      requireAuth
    >
      <Resource name="identity-checks" list={IdentityQueuePage} />
      <Resource name="team" list={TeamPage} />
      <Resource name="audit-log" list={AuditLogPage} />
    </Admin>
  );
}
