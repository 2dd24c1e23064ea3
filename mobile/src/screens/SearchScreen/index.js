import { Screen } from '../../components/layout/Screen';
import { SearchContent } from './components/SearchContent';
import { SearchSkeleton } from './components/SearchSkeleton';
import { useStartArea } from './useStartArea';

export function SearchScreen() {
  const startArea = useStartArea();
  return (
    <Screen isScrollable={false} avoidsKeyboard={false}>
      {startArea ? <SearchContent startArea={startArea} /> : <SearchSkeleton />}
    </Screen>
  );
}
