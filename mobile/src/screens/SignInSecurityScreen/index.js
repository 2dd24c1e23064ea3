import { ACCOUNT_RULES } from '@stowhood/domain/account';
import { formatPhone } from '@stowhood/domain/phone-numbers';
import { useCurrentUser } from '../../api/me';
import { useSessions } from '../../api/sessions';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SkeletonList } from '../../components/ui/Skeleton';
import { DeviceList } from './components/DeviceList';

export function SignInSecurityScreen({ navigation }) {
  const { email, phone } = useCurrentUser();
  const sessionsQuery = useSessions();

  return (
    <Screen title="Sign-in and devices" onRefresh={sessionsQuery.refetch}>
      <ListGroup title="Ways to sign in" description="We send a code to the one you choose.">
        <ListRow
          icon="mail-outline"
          title={email ? ACCOUNT_RULES.email.label : 'Add an e-mail address'}
          subtitle={email}
          onPress={() => navigation.navigate('EmailCheck')}
        />
        <ListRow
          icon="call-outline"
          title={phone ? ACCOUNT_RULES.phone.label : 'Add a phone number'}
          subtitle={phone && formatPhone(phone)}
          onPress={() => navigation.navigate('PhoneCheck')}
        />
      </ListGroup>
      {!email && (
        <Notice message="With an e-mail address, you keep your account if you ever lose your number." />
      )}
      <QueryState query={sessionsQuery} skeleton={<SkeletonList count={2} />}>
        {() => <DeviceList query={sessionsQuery} />}
      </QueryState>
    </Screen>
  );
}
