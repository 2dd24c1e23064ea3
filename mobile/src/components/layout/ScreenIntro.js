import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Text } from '../ui/Text';

/** The large `title` and quiet `message` that open a form or a step. */
export function ScreenIntro({ title, message }) {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message ? <Text tone="quiet">{message}</Text> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  intro: { gap: spacing.sm },
}));
