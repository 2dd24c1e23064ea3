import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useStyles } from '../ArticleScreen.styles';

export function BulletList({ bullets }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.bullets}>
      {bullets.map((bullet) => (
        <View key={bullet} role="listitem" style={styles.listItem}>
          <Text aria-hidden tone="accent">
            •
          </Text>
          <Text selectable style={styles.fill}>
            {bullet}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function StepList({ steps }) {
  const styles = useStyles();
  return (
    <Card role="list" style={styles.steps}>
      {steps.map(({ title, detail }, index) => (
        <View key={title} accessible role="listitem" style={styles.listItem}>
          <View style={styles.stepNumber}>
            <Text variant="smallLabel" tone="onAccent">
              {index + 1}
            </Text>
          </View>
          <View style={styles.fill}>
            <Text variant="label">{title}</Text>
            <Text variant="small" tone="quiet">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
