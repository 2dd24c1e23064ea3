import { TextRow } from '../../../components/layout/TextRow';
import { useDialog } from '../../../components/overlay/useDialog';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';
import { setSort } from '../searchStore';

const SORT_OPTIONS = [
  { value: 'distance', label: 'Nearest first', icon: 'navigate-outline' },
  { value: 'price', label: 'Cheapest first', icon: 'pricetag-outline' },
];

export function SortRow({ sort, originName }) {
  const styles = useStyles();
  const dialog = useDialog();
  const { label } = SORT_OPTIONS.find(({ value }) => value === sort);

  async function chooseSort() {
    const menu = { title: 'Sort spaces', options: SORT_OPTIONS, selectedValue: sort };
    setSort((await dialog.choose(menu)) ?? sort);
  }

  const sortButton = (
    <Button
      icon="swap-vertical"
      label={label}
      aria-label={`Sort: ${label}`}
      variant="quiet"
      size="small"
      onPress={chooseSort}
    />
  );
  return (
    <TextRow trailing={sortButton} style={styles.row}>
      <Text variant="caption" tone="quiet" style={styles.note}>
        Distances from {originName}
      </Text>
    </TextRow>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { columnGap: 0, marginBottom: -spacing.md },
  note: { paddingLeft: spacing.xs },
}));
