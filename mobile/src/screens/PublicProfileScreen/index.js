import { DELETED_MEMBER_NAME } from '@stowhood/domain/account';
import { usePublicProfile } from '../../api/users';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { ReviewList } from '../../components/reviews/ReviewList';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useCurrentUserId } from '../../session/sessionStore';
import { HostListings } from './components/HostListings';
import { ProfileSummary } from './components/ProfileSummary';
import { SafetyActions } from './components/SafetyActions';

export function PublicProfileScreen({ navigation, route }) {
  const { userId } = route.params;
  const profileQuery = usePublicProfile(userId);
  const isOwn = useCurrentUserId() === userId;
  return (
    <Screen
      title="Profile"
      headerRight={
        isOwn && (
          <IconButton
            icon="create-outline"
            label="Edit profile"
            onPress={() => navigation.navigate('EditProfile')}
          />
        )
      }
      onRefresh={profileQuery.refetch}
    >
      <QueryState query={profileQuery}>
        {(profile) => <ProfileSections profile={profile} isOwn={isOwn} />}
      </QueryState>
    </Screen>
  );
}

function ProfileSections({ profile, isOwn }) {
  if (profile.isDeleted) {
    return (
      <EmptyState
        icon="person-outline"
        title={DELETED_MEMBER_NAME}
        message="This person has left Stowhood. Your past rentals and messages with them are still there."
      />
    );
  }
  return (
    <>
      {!profile.isAvailable && (
        <Notice tone="caution" message="This member isn’t available for new rentals right now." />
      )}
      <ProfileSummary profile={profile} />
      {profile.bio ? (
        <Section title="About">
          <Card>
            <Text>{profile.bio}</Text>
          </Card>
        </Section>
      ) : null}
      <HostListings userId={profile.id} />
      <Section title="Reviews">
        <ReviewList userId={profile.id} />
      </Section>
      {!isOwn && <SafetyActions profile={profile} />}
    </>
  );
}
