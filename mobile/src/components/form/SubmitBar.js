import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/**
 * A form's main button, for the `footer` of a Screen or Sheet. While `missing` holds a sentence, it
 * is shown and the button is disabled. `error` is the failed submit's ApiError; after a network
 * error the button reads "Try again". `leading` sits left of the button, or above it when both do
 * not fit. Other props go to Button.
 */
export function SubmitBar({ label, missing, error, leading, isDisabled = false, ...buttonProps }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {error && <Notice tone="bad" message={error.message} />}
      {missing ? (
        <Text aria-live="polite" variant="small" tone="quiet" align="center">
          {missing}
        </Text>
      ) : null}
      <View style={styles.row}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <Button
          label={error?.isNetworkError ? 'Try again' : label}
          isDisabled={isDisabled || Boolean(missing)}
          style={styles.button}
          {...buttonProps}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  bar: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  // Yoga would never wrap the button if it were the row's only flexible child.
  leading: { flexShrink: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
}));
