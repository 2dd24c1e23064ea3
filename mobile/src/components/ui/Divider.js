import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';

export function Divider({ style }) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.hairline },
}));
