import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';
import { STEP_NAMES } from '../editorSteps';

export function StepProgress({ stepName, onPress }) {
  const styles = useStyles();
  const stepIndex = STEP_NAMES.indexOf(stepName);
  const position = `${stepIndex + 1} of ${STEP_NAMES.length}`;

  return (
    <Touchable
      aria-label={`Step ${position}: ${stepName}`}
      accessibilityHint="Lists all steps"
      onPress={onPress}
      style={styles.progress}
    >
      <View style={styles.row}>
        <Text variant="smallLabel" numberOfLines={1} style={styles.name}>
          {stepName}
        </Text>
        <Icon name="chevron-down" tone="quiet" size={14} />
        <Text variant="caption" tone="quiet" style={styles.position}>
          {position}
        </Text>
      </View>
      <View style={styles.row}>
        {STEP_NAMES.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  progress: {
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  name: { flexShrink: 1 },
  position: { flexShrink: 0, marginLeft: 'auto' },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.fieldBorder },
  reachedSegment: { backgroundColor: colors.accent },
}));
