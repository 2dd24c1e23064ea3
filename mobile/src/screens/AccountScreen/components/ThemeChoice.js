import { View } from 'react-native';
import { ListRow } from '../../../components/ui/ListRow';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { createStyleHook } from '../../../theme/createStyleHook';
import { useColorSchemePreference } from '../../../theme/useColorSchemePreference';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeChoice() {
  const styles = useStyles();
  const { preference, setPreference } = useColorSchemePreference();
  return (
    <View>
      <ListRow icon="contrast-outline" title="Theme" />
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={preference}
        onChange={setPreference}
        style={styles.control}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  control: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
    backgroundColor: colors.inset,
  },
}));
