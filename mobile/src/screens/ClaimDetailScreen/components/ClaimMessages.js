import { formatListTime } from '@stowhood/domain/relative-times';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { PhotoStrip } from '../../../components/ui/PhotoStrip';
import { Text } from '../../../components/ui/Text';
import { useStyles } from '../ClaimDetailScreen.styles';

const AUTHOR_BY_KIND = {
  question: { name: 'Stowhood support', tone: 'accent' },
  answer: { name: 'You', tone: 'default' },
};

export function ClaimMessages({ claim }) {
  const styles = useStyles();
  // The open question is shown at the top of the screen.
  const messages = claim.isAwaitingAnswer ? claim.messages.slice(0, -1) : claim.messages;
  if (messages.length === 0) return null;

  return (
    <Card title="Messages">
      {messages.map(({ id, kind, text, photos, createdAt }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <View style={styles.message}>
            <View style={styles.spacedRow}>
              <Text variant="smallLabel" tone={AUTHOR_BY_KIND[kind].tone}>
                {AUTHOR_BY_KIND[kind].name}
              </Text>
              <Text variant="caption" tone="quiet">
                {formatListTime(createdAt)}
              </Text>
            </View>
            <Text>{text}</Text>
            {photos.length > 0 && <PhotoStrip photos={photos} />}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
