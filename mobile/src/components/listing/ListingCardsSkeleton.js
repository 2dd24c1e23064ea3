import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';

export function ListingCardsSkeleton({ count = 2 }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} isPadded={false}>
          <Skeleton height={200} radius={0} />
          <View style={styles.lines}>
            <Skeleton width="75%" />
            <Skeleton width="50%" height={12} />
            <Skeleton width="35%" height={18} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  list: { gap: spacing.md },
  lines: { gap: spacing.md, padding: spacing.lg },
}));
