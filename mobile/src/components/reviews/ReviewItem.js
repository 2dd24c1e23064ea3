import { format } from 'date-fns/format';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Avatar } from '../ui/Avatar';
import { Stars } from '../ui/Stars';
import { Text } from '../ui/Text';

const ROLE_LABELS = { renter: 'Renter', host: 'Host' };

export function ReviewItem({ review }) {
  const styles = useStyles();
  const { author, authorRole, stars, text, createdAt } = review;
  return (
    <View style={styles.review}>
      <View style={styles.header}>
        <Avatar name={author.displayName} photoUrl={author.photoUrl} size={40} />
        <View style={styles.byline}>
          <Text variant="label">{author.displayName}</Text>
          <View style={styles.details}>
            <Stars value={stars} />
            <Text variant="small" tone="quiet">
              {ROLE_LABELS[authorRole]} · {format(createdAt, 'MMM yyyy')}
            </Text>
          </View>
        </View>
      </View>
      {text ? <Text>{text}</Text> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  review: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  byline: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
