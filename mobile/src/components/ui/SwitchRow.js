import { Switch } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { ListRow } from './ListRow';

/** A ListRow (`icon`, `title`, `subtitle`) with a switch. `onChange` receives the new boolean. */
export function SwitchRow({ value, onChange, isDisabled = false, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={colors.onAccent}
        />
      }
    />
  );
}
