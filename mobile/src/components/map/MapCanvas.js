import { View } from 'react-native';
import { usePlatform } from '../../platform/usePlatform';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/useTheme';

const NO_INSETS = { top: 0, bottom: 0 };

/** The platform's map in the app's theme. `style` sets its size; platform/MapView lists the rest. */
export function MapCanvas({
  markers = [],
  insets = NO_INSETS,
  isInteractive = true,
  style,
  ...mapProps
}) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { MapView } = usePlatform();
  return (
    <View style={[styles.frame, !isInteractive && styles.inert, style]}>
      <MapView
        colorScheme={scheme}
        markers={markers}
        insets={insets}
        isInteractive={isInteractive}
        {...mapProps}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.inset },
  inert: { pointerEvents: 'none' },
}));
