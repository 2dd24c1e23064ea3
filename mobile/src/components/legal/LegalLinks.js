import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Button } from '../ui/Button';

const ARTICLES = [
  { slug: 'terms', label: 'Terms of service' },
  { slug: 'privacy', label: 'Privacy policy' },
];

export function LegalLinks({ style }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={[styles.row, style]}>
      {ARTICLES.map(({ slug, label }) => (
        <Button
          key={slug}
          role="link"
          label={label}
          variant="quiet"
          size="small"
          onPress={() => navigation.navigate('Article', { slug })}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
