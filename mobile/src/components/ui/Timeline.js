import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from './Icon';
import { Text } from './Text';

const STATE_LABELS = {
  done: 'Done',
  current: 'Current step',
  upcoming: 'Upcoming',
  failed: 'Stopped',
};

/** `steps` is `[{ title, detail?, state }]`; `state`: done, current, upcoming, failed. */
export function Timeline({ steps, style }) {
  const styles = useStyles();
  return (
    <View role="list" style={style}>
      {steps.map(({ title, detail, state }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={index} accessible role="listitem" style={styles.step}>
            <View style={styles.axis}>
              <View
                role="img"
                aria-label={STATE_LABELS[state]}
                style={[styles.marker, styles[state]]}
              >
                {state === 'done' && <Icon name="checkmark" tone="onAccent" size={14} />}
                {state === 'failed' && <Icon name="close" tone="bad" size={14} />}
                {state === 'current' && <View style={styles.currentDot} />}
              </View>
              {!isLast && <View style={[styles.connector, state === 'done' && styles.done]} />}
            </View>
            <View style={[styles.copy, !isLast && styles.spaced]}>
              <Text variant="label" tone={state === 'upcoming' ? 'quiet' : 'default'}>
                {title}
              </Text>
              {detail ? (
                <Text variant="small" tone="quiet">
                  {detail}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  axis: { alignItems: 'center' },
  marker: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  done: { borderColor: colors.accent, backgroundColor: colors.accent },
  current: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  upcoming: { borderColor: colors.fieldBorder },
  failed: { borderColor: colors.bad, backgroundColor: colors.badTint },
  currentDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
  connector: { flex: 1, width: 2, backgroundColor: colors.fieldBorder },
  copy: { flex: 1 },
  spaced: { paddingBottom: spacing.lg },
}));
