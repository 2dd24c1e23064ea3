import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function TabHeader({ title, right }) {
  const styles = useStyles();
  return (
    <View style={styles.tabHeader}>
      <Text role="heading" variant="tabTitle" style={styles.center}>
        {title}
      </Text>
      {right}
    </View>
  );
}

export function StackHeader({ title, center, right, backIcon = 'chevron-back', onBack }) {
  const styles = useStyles();
  const navigation = useNavigation();
  // Both sides take the same width, so that the title is centered on the screen.
  const [rightWidth, setRightWidth] = useState(0);
  const hasBackButton = Boolean(onBack) || navigation.canGoBack();
  return (
    <View style={styles.stackHeader}>
      <View style={[styles.side, !center && { width: rightWidth }]}>
        {hasBackButton && (
          <IconButton
            icon={backIcon}
            label="Back"
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </View>
      <View style={styles.center}>
        {center ?? (
          <Text role="heading" variant="subtitle" align="center" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      <View
        style={styles.side}
        onLayout={({ nativeEvent }) => setRightWidth(nativeEvent.layout.width)}
      >
        {right}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingTop: spacing.md,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
  },
  stackHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    paddingHorizontal: spacing.sm,
  },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: sizes.touchTarget },
  center: { flex: 1 },
}));
