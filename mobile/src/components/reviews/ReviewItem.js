import { format } from 'date-fns/format';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { TextRow } from '../layout/TextRow';
import { Avatar } from '../ui/Avatar';
import { Stars } from '../ui/Stars';
import { Text } from '../ui/Text';

const ROLE_LABELS = { renter: 'Renter', host: 'Host' };

export function ReviewItem({ review }) {
  const styles = useStyles();
  const { author, authorRole, stars, text, createdAt } = review;
  return (
    <View style={styles.review}>
      <TextRow leading={<Avatar name={author.displayName} photoUrl={author.photoUrl} size={40} />}>
        <Text variant="label">{author.displayName}</Text>
        <View style={styles.details}>
          <Stars value={stars} />
          <Text variant="small" tone="quiet">
            {ROLE_LABELS[authorRole]} · {format(createdAt, 'MMM yyyy')}
          </Text>
        </View>
      </TextRow>
      {text ? <Text>{text}</Text> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  review: { gap: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
