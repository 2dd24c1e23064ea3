import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { createFieldBoxStyle } from './createFieldBoxStyle';

/** Looks like a text field and opens a picker. Shows `value` text, or `placeholder` without one. */
export function SelectButton({ label, icon, value, placeholder, style, ...touchableProps }) {
  const styles = useStyles();
  const text = value || placeholder;
  return (
    <Touchable aria-label={`${label}: ${text}`} style={[styles.box, style]} {...touchableProps}>
      {icon && <Icon name={icon} tone="quiet" />}
      <Text tone={value ? 'default' : 'quiet'} style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-down" tone="quiet" size={18} />
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  box: createFieldBoxStyle(theme),
  text: { flex: 1 },
}));
