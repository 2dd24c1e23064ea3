import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';
import { NO_RESULTS_TITLE, SearchAlternatives } from '../components/SearchAlternatives';
import { VIEW_TOGGLE_OFFSET, ViewToggle } from '../components/ViewToggle';

/** The buttons over the bottom of the map, under its empty or error state when it has one. */
export function MapControls({ area, search, onShowList }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { results, error, isFetching, refetch } = search;

  return (
    <View style={styles.controls}>
      {error && !results && (
        <Notice
          tone="bad"
          message={error.message}
          action={{ label: 'Try again', isLoading: isFetching, onPress: () => refetch() }}
          style={styles.floating}
        />
      )}
      {results?.items.length === 0 && (
        <Card isPadded={false} style={styles.floating}>
          <Text role="heading" variant="heading" style={styles.emptyTitle}>
            {NO_RESULTS_TITLE}
          </Text>
          <SearchAlternatives area={area} params={search.params} />
        </Card>
      )}
      <View style={styles.buttons}>
        <IconButton
          icon="heart-outline"
          label="Saved spaces"
          variant="floating"
          onPress={() => navigation.navigate('SavedSpaces')}
        />
        <ViewToggle icon="list" label="Show list" onPress={onShowList} />
        <IconButton
          icon={area.isLocating ? 'ellipsis-horizontal' : 'navigate'}
          label="Go to my location"
          aria-busy={area.isLocating}
          variant="floating"
          tone="accent"
          onPress={area.showDeviceLocation}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ shadows, sizes, spacing }) => ({
  controls: {
    gap: spacing.md,
    paddingHorizontal: sizes.tabBarMargin,
    paddingBottom: VIEW_TOGGLE_OFFSET,
    pointerEvents: 'box-none',
  },
  floating: shadows.floating,
  emptyTitle: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
}));
