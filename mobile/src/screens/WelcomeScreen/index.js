import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../components/brand/Logo';
import { Screen } from '../../components/layout/Screen';
import { LegalLinks } from '../../components/legal/LegalLinks';
import { Button } from '../../components/ui/Button';
import { IconList } from '../../components/ui/IconList';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useSessionStore } from '../../session/sessionStore';
import { SCENE_SIZE, StreetScene } from '../../components/brand/StreetScene';
import { useStyles } from './WelcomeScreen.styles';

const MAX_SCENE_HEIGHT_RATIO = 0.29;

const BENEFITS = [
  {
    icon: 'pricetag-outline',
    title: 'Cheaper than self-storage',
    detail: 'Rent a neighbor’s garage, room or driveway.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Safer by design',
    detail: 'Every host and renter passes an ID check.',
  },
  {
    icon: 'home-outline',
    title: 'Free to host',
    detail: 'No fees, and a guarantee of up to $1 million.',
  },
];

export function WelcomeScreen({ navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const hasExpired = useSessionStore((session) => session.hasExpired);
  const sceneHeight = Math.min(
    (frame.width * SCENE_SIZE.height) / SCENE_SIZE.width,
    frame.height * MAX_SCENE_HEIGHT_RATIO,
  );

  const footer = (
    <>
      {hasExpired && <Notice message="You’ve been signed out. Sign in again to continue." />}
      <Button
        label="Continue with e-mail"
        icon="mail-outline"
        onPress={() => navigation.navigate('SignIn', { method: 'email' })}
      />
      <Button
        label="Continue with phone"
        icon="call-outline"
        variant="secondary"
        onPress={() => navigation.navigate('SignIn', { method: 'phone' })}
      />
    </>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Screen
        footer={footer}
        footerStyle={styles.footer}
        contentStyle={styles.content}
        scrollProps={{ bounces: false }}
      >
        <View style={styles.hero}>
          <View style={styles.brand}>
            <Logo size={32} />
            <Text variant="headline">Stowhood</Text>
          </View>
          <View style={{ height: sceneHeight }}>
            <StreetScene />
          </View>
        </View>
        <View style={styles.introduction}>
          <Text role="heading" variant="display">
            Storage next door.
          </Text>
          <IconList items={BENEFITS} />
        </View>
        <LegalLinks />
      </Screen>
    </View>
  );
}
