import { Admin, Resource } from 'react-admin';
import { Route } from 'react-router-dom';
import { authProvider } from './api/authProvider';
import { dataProvider } from './api/dataProvider';
import { queryClient } from './api/queryClient';
import { AuditLogPage } from './audit/AuditLogPage';
import { BookingPage } from './bookings/BookingPage';
import { BookingSearch } from './bookings/BookingSearch';
import { ClaimQueue } from './claims/ClaimQueue';
import { RecordRoute } from './components/RecordRoute';
import { HomePage } from './home/HomePage';
import { IdentityQueuePage } from './identity/IdentityQueuePage';
import { ConsoleLayout } from './layout/ConsoleLayout';
import { NotFoundPage } from './layout/NotFoundPage';
import { ListingPage } from './listings/ListingPage';
import { ListingSearch } from './listings/ListingSearch';
import { MemberPage } from './members/MemberPage';
import { MemberSearch } from './members/MemberSearch';
import { FailedPayoutsPage } from './payouts/FailedPayoutsPage';
import { ReportQueue } from './reports/ReportQueue';
import { SignInPage } from './signIn/SignInPage';
import { TeamPage } from './team/TeamPage';
import { THEMES } from './theme/themes';

export function App() {
  return (
    <Admin
      authProvider={authProvider}
      dataProvider={dataProvider}
      queryClient={queryClient}
      dashboard={HomePage}
      layout={ConsoleLayout}
      catchAll={NotFoundPage}
      loginPage={SignInPage}
      lightTheme={THEMES.light}
      darkTheme={THEMES.dark}
      disableTelemetry
      requireAuth
    >
      <Resource name="identity-checks" list={IdentityQueuePage} />
      <Resource name="reports" list={ReportQueue} />
      <Resource name="claims" list={ClaimQueue} />
      <Resource name="failed-payouts" list={FailedPayoutsPage} />
      <Resource name="members" list={MemberSearch}>
        <Route path=":id" element={<RecordRoute View={MemberPage} />} />
      </Resource>
      <Resource name="listings" list={ListingSearch}>
        <Route path=":id" element={<RecordRoute View={ListingPage} />} />
      </Resource>
      <Resource name="bookings" list={BookingSearch}>
        <Route path=":id" element={<RecordRoute View={BookingPage} />} />
      </Resource>
      <Resource name="team" list={TeamPage} />
      <Resource name="audit-log" list={AuditLogPage} />
    </Admin>
  );
}
