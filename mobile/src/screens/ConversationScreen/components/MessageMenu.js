import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { ListGroup } from '../../../components/ui/ListGroup';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';

export const MENU_ITEM_HEIGHT = 48;

export function MessageMenu({ items, onSelect }) {
  const styles = useStyles();
  return (
    <View style={styles.menu}>
      <ListGroup>
        {items.map((item) => (
          <Touchable key={item.label} onPress={() => onSelect(item)} style={styles.item}>
            <Text tone={item.tone}>{item.label}</Text>
            <Icon name={item.icon} tone={item.tone} />
          </Touchable>
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  menu: { minWidth: 200 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    minHeight: MENU_ITEM_HEIGHT,
    paddingHorizontal: spacing.lg,
  },
}));
