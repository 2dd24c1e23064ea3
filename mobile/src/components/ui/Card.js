import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A rounded surface whose children are 12 apart, with an optional `title`. `onPress` makes it a
 * button. `isPadded={false}` lets children reach the edges.
 */
export function Card({ title, isPadded = true, style, children, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, isPadded && styles.padded, style]} {...containerProps}>
      {title ? (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      ) : null}
      {children}
    </Container>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
