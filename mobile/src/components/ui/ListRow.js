import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { TextRow } from '../layout/TextRow';
import { useIsNarrowLayout } from '../layout/useIsNarrowLayout';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a ListGroup: `icon` (or a `leading` node), `title`, `subtitle`, then an `accessory`
 * (a badge or button), which can wrap under them, or a `trailing` icon, which cannot. `onPress`
 * makes it a button with a chevron. See SwitchRow for a toggle.
 */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  accessory,
  trailing,
  isDestructive = false,
  style,
  ...containerProps
}) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon && !isNarrow && (
        <IconDisc icon={icon} size={36} tone={isDestructive ? 'bad' : 'accent'} />
      )}
      {isNarrow && (accessory || trailing) ? null : leading}
      <TextRow
        trailing={accessory}
        isShortText={Boolean(accessory) && !subtitle}
        style={styles.titles}
      >
        <Text tone={isDestructive ? 'bad' : 'default'} style={styles.title}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="quiet">
            {subtitle}
          </Text>
        ) : null}
      </TextRow>
      {trailing}
      {isPressable && <Icon name="chevron-forward" tone="quiet" size={18} />}
    </Container>
  );
}

const useStyles = createStyleHook(({ fonts, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  title: { fontFamily: fonts.medium },
}));
