import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';

/** An icon in a tinted circle of diameter `size`. */
export function IconDisc({ icon, tone = 'accent', size = 40, style }) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }, style]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
