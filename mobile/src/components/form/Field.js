import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { TextRow } from '../layout/TextRow';
import { Text } from '../ui/Text';

/** Lays out any control with its `label` above, and its `error` (or `hint`) and `counter` below. */
export function Field({ label, isOptional = false, hint, error, counter, style, children }) {
  const styles = useStyles();
  const tone = error ? 'bad' : 'quiet';
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <TextRow
          trailing={
            isOptional && (
              <Text variant="small" tone="quiet">
                Optional
              </Text>
            )
          }
          style={styles.row}
        >
          <Text variant="label">{label}</Text>
        </TextRow>
      ) : null}
      {children}
      {Boolean(error || hint || counter) && (
        <View style={styles.row}>
          <Text
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="small"
            tone={tone}
            style={styles.fill}
          >
            {error || hint}
          </Text>
          {counter ? (
            <Text variant="caption" tone={tone}>
              {counter}
            </Text>
          ) : null}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  fill: { flex: 1 },
}));
