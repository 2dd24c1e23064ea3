import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { useIsNarrowLayout } from '../layout/useIsNarrowLayout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` is `[{ value, label }]`. `label` names the control for screen readers. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isNarrow && styles.equalWidth, isSelected && styles.thumb]}
          >
            <Text variant="smallLabel" tone={isSelected ? 'onAccent' : 'quiet'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.md,
  },
  equalWidth: { flexBasis: 0 },
  thumb: { backgroundColor: colors.accent },
}));
