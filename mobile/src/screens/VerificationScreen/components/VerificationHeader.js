import { isFullyVerified } from '@stowhood/domain/account';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import { useTheme } from '../../../theme/useTheme';
import { RING_SIZE, useStyles } from '../VerificationScreen.styles';

const TITLE_BY_REASON = { book: 'Get verified to book', publish: 'Get verified to publish' };
const ARC_STYLE = { fill: 'none', strokeWidth: 5, strokeLinecap: 'round' };

function describeProgress(status, reason) {
  if (isFullyVerified(status)) {
    return { title: 'You’re verified', message: 'You can book spaces and publish your own.' };
  }
  if (status.phoneVerified && status.idStatus === 'in_review') {
    return {
      title: 'We’re checking your ID',
      message: 'There’s nothing more to do. We’ll tell you as soon as it’s done.',
    };
  }
  return {
    title: TITLE_BY_REASON[reason] ?? 'Get verified',
    message: 'Every host and renter passes the same two checks, just once.',
  };
}

/** A shield in a ring with one arc per check, above a summary. */
export function VerificationHeader({ status, reason }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { title, message } = describeProgress(status, reason);
  const isVerified = isFullyVerified(status);
  const getArcColor = (isPassed) => (isPassed ? colors.good : colors.fieldBorder);

  return (
    <View style={styles.header}>
      <View aria-hidden style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} viewBox="0 0 88 88" style={styles.ringArcs}>
          <Path
            d="M49 3.3a41 41 0 0 1 0 81.4"
            stroke={getArcColor(status.phoneVerified)}
            {...ARC_STYLE}
          />
          <Path
            d="M39 3.3a41 41 0 0 0 0 81.4"
            stroke={getArcColor(status.idVerified)}
            {...ARC_STYLE}
          />
        </Svg>
        <IconDisc
          icon={isVerified ? 'shield-checkmark' : 'shield-half'}
          tone={isVerified ? 'good' : 'accent'}
          size={66}
        />
      </View>
      <Text role="heading" aria-live="polite" variant="headline" align="center">
        {title}
      </Text>
      <Text tone="quiet" align="center">
        {message}
      </Text>
    </View>
  );
}
