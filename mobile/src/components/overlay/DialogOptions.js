import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

/** The rows of `dialog.choose`. The option whose value is `selectedValue` has a check mark. */
export function DialogOptions({ options, selectedValue, onChoose }) {
  const styles = useStyles();
  return (
    <ListGroup>
      {options.map(({ value, label, icon, isDestructive }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            aria-label={isSelected ? `${label}, selected` : label}
            onPress={() => onChoose(value)}
          >
            <ListRow
              icon={icon}
              title={label}
              isDestructive={isDestructive}
              trailing={isSelected && <Icon name="checkmark" tone="accent" size={22} />}
              style={styles.row}
            />
          </Touchable>
        );
      })}
    </ListGroup>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ row: { paddingVertical: spacing.sm } }));
