import { LOGO_PATH } from '@stowhood/domain/logo';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

export function Logo({ size = 40 }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={colors.accent} />
      <Path d={LOGO_PATH} fill={colors.onAccent} fillRule="evenodd" />
    </Svg>
  );
}
