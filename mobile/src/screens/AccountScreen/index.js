import { isFullyVerified } from '@stowhood/domain/account';
import { useMeQuery } from '../../api/me';
import { ArticleRow } from '../../components/account/ArticleRow';
import { DataExportRow } from '../../components/account/DataExportRow';
import { SuspensionNotice } from '../../components/account/SuspensionNotice';
import { Screen } from '../../components/layout/Screen';
import { NotificationsButton } from '../../components/notifications/NotificationsButton';
import { Badge } from '../../components/ui/Badge';
import { ListGroup } from '../../components/ui/ListGroup';
import { Notice } from '../../components/ui/Notice';
import { AccountFooter } from './components/AccountFooter';
import { HostInvitation } from './components/HostInvitation';
import { ProfileCard } from './components/ProfileCard';
import { RouteRow } from './components/RouteRow';
import { ThemeChoice } from './components/ThemeChoice';

export function AccountScreen({ navigation }) {
  const { data: user, refetch } = useMeQuery();
  return (
    <Screen title="Account" headerRight={<NotificationsButton />} onRefresh={refetch}>
      <SuspensionNotice
        action={{ label: 'Contact support', onPress: () => navigation.navigate('Support') }}
      />
      {!user.hasAcceptedCurrentTerms && (
        <Notice
          tone="caution"
          message="Accept the updated terms to message, book and publish."
          action={{ label: 'Review terms', onPress: () => navigation.navigate('TermsUpdate') }}
        />
      )}
      <ProfileCard user={user} />
      {user.status === 'active' && <HostInvitation />}

      <ListGroup title="Profile and security">
        <RouteRow icon="person-outline" title="Edit profile" routeName="EditProfile" />
        <RouteRow
          icon="finger-print-outline"
          title="Verification"
          routeName="Verification"
          accessory={
            isFullyVerified(user) ? (
              <Badge tone="good" label="Verified" />
            ) : (
              <Badge tone="caution" label="Not yet" />
            )
          }
        />
        <RouteRow icon="key-outline" title="Sign-in and devices" routeName="SignInSecurity" />
        <RouteRow icon="ban-outline" title="Blocked users" routeName="BlockedUsers" />
      </ListGroup>
      <ListGroup title="Renting">
        <RouteRow icon="heart-outline" title="Saved spaces" routeName="SavedSpaces" />
        <RouteRow icon="card-outline" title="Payment methods" routeName="PaymentMethods" />
        <ArticleRow slug="protection-plans" />
      </ListGroup>
      <ListGroup title="Hosting">
        <RouteRow icon="home-outline" title="My listings" routeName="MyListings" />
        <RouteRow icon="wallet-outline" title="Earnings" routeName="Earnings" />
        <ArticleRow slug="host-guarantee" />
      </ListGroup>
      <ListGroup title="Preferences">
        <RouteRow
          icon="notifications-outline"
          title="Notification settings"
          routeName="NotificationSettings"
        />
        <ThemeChoice />
      </ListGroup>
      <ListGroup title="Help and legal">
        <RouteRow icon="help-buoy-outline" title="Help and support" routeName="Support" />
        <ArticleRow slug="why-stowhood" />
        <ArticleRow slug="terms" />
        <ArticleRow slug="privacy" />
        <ArticleRow slug="credits" />
      </ListGroup>
      <ListGroup title="Your data">
        <DataExportRow />
        <RouteRow
          icon="trash-outline"
          title="Delete account"
          routeName="DeleteAccount"
          isDestructive
        />
      </ListGroup>
      <AccountFooter />
    </Screen>
  );
}
