import { useNavigation } from '@react-navigation/native';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SaveButton } from '../../../components/listing/SaveButton';
import { Card } from '../../../components/ui/Card';
import { Photo } from '../../../components/ui/Photo';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useStoredItem } from '../../../session/storedItemStore';
import { createStyleHook } from '../../../theme/createStyleHook';
import { SPACING } from '../../../theme/tokens';
import { listComparedFacts } from '../listComparedFacts';

// Two columns fit a phone, and the edge of a third shows that the table scrolls.
const MAX_VISIBLE_COLUMNS = 2.1;

function useColumnWidth(columnCount) {
  const { width, fontScale } = useWindowDimensions();
  const visibleCount = Math.min(columnCount, Math.max(1, MAX_VISIBLE_COLUMNS / fontScale));
  return Math.floor((width - 2 * SPACING.gutter) / visibleCount);
}

function ColumnHeader({ space, width }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={{ width }}>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('ListingDetail', { listingId: space.id })}
        style={[styles.cell, styles.header]}
      >
        <Photo photo={space.photo} isThumbnail style={styles.photo} />
        <Text variant="smallLabel" numberOfLines={3}>
          {space.title}
        </Text>
      </Touchable>
      <SaveButton listingId={space.id} style={styles.saveButton} />
    </View>
  );
}

function FactCell({ title, fact: { label, text, tone }, width }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}. ${label}: ${text}`}
      style={[styles.cell, { width }]}
    >
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
      <Text variant="smallLabel" tone={tone}>
        {text}
      </Text>
    </View>
  );
}

/** A column for each of `spaces`, and a row for each fact. */
export function ComparisonTable({ spaces }) {
  const styles = useStyles();
  const item = useStoredItem();
  const columnWidth = useColumnWidth(spaces.length);
  const columns = spaces.map((space) => ({ ...space, facts: listComparedFacts(space, item) }));

  return (
    <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.content}>
      <Card isPadded={false}>
        <View style={styles.row}>
          {spaces.map((space) => (
            <ColumnHeader key={space.id} space={space} width={columnWidth} />
          ))}
        </View>
        {columns[0].facts.map((_fact, rowIndex) => (
          <View key={rowIndex} style={[styles.row, styles.factRow]}>
            {columns.map(({ id, title, facts }) => (
              <FactCell key={id} title={title} fact={facts[rowIndex]} width={columnWidth} />
            ))}
          </View>
        ))}
      </Card>
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row' },
  factRow: { borderTopWidth: 1, borderTopColor: colors.hairline },
  cell: { padding: spacing.md },
  header: { gap: spacing.sm },
  photo: { height: 104, borderRadius: radii.md },
  saveButton: { position: 'absolute', top: spacing.lg, right: spacing.lg },
}));
