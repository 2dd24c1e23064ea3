import { View } from 'react-native';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import { useStyles } from '../ArticleScreen.styles';

export function ArticleHeader({ article: { icon, headline, summary, edition } }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconDisc icon={icon} tone="onAccent" size={52} />
      <Text role="heading" variant="title">
        {headline}
      </Text>
      <Text>{summary}</Text>
      {edition && (
        <Text variant="smallLabel" tone="accent">
          {edition}
        </Text>
      )}
    </View>
  );
}
