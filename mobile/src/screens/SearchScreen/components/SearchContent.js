import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../../api/me';
import { useMapResults } from '../../../api/search';
import { useBackButton } from '../../../hooks/useBackButton';
import { buildSearchParams } from '../buildSearchParams';
import { useSearchFilters } from '../filters/useSearchFilters';
import { ResultsMap } from '../map/ResultsMap';
import { setLastArea } from '../searchStore';
import { useSearchArea } from '../useSearchArea';
import { ResultsList } from './ResultsList';
import { SearchHeader } from './SearchHeader';

/** The map stays mounted under the list, because it defines the area of both. */
export function SearchContent({ startArea }) {
  const { city: profileCity } = useCurrentUser();
  const area = useSearchArea(startArea);
  const { filters } = useSearchFilters();
  const params = buildSearchParams(area, filters);
  const search = { params, ...useMapResults(params) };
  const [isListVisible, setIsListVisible] = useState(false);
  const showMap = () => setIsListVisible(false);
  useBackButton(isListVisible, showMap);

  useEffect(() => {
    if (search.isCurrent) setLastArea({ bounds: area.bounds, place: area.place, profileCity });
  }, [search.isCurrent, area.bounds, area.place, profileCity]);

  return (
    <>
      <SearchHeader area={area} search={search} isOverList={isListVisible} />
      <View aria-hidden={isListVisible} style={StyleSheet.absoluteFill}>
        <ResultsMap
          area={area}
          search={search}
          isCovered={isListVisible}
          onShowList={() => setIsListVisible(true)}
        />
      </View>
      {isListVisible && <ResultsList area={area} search={search} onShowMap={showMap} />}
    </>
  );
}
