import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/ui/ListRow';

export function RouteRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return <ListRow onPress={() => navigation.navigate(routeName)} {...rowProps} />;
}
