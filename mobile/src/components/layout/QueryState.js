import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../ui/EmptyState';
import { SkeletonList } from '../ui/Skeleton';

function isUnavailable(error) {
  return error?.status === 403 || error?.status === 404;
}

function describeError(error) {
  if (error.isNetworkError) return { icon: 'cloud-offline-outline', title: 'No connection' };
  if (isUnavailable(error)) return { icon: 'eye-off-outline', title: 'Not available' };
  return { icon: 'alert-circle-outline', title: 'That didn’t load' };
}

/**
 * Renders `children(data)` when `query` has data, cached data included; otherwise the `skeleton`,
 * or its error with a retry. A 403 or 404 hides cached data, and offers the way back.
 */
export function QueryState({ query, skeleton = <SkeletonList />, children }) {
  const navigation = useNavigation();
  const { data, error } = query;
  if (data !== undefined && !isUnavailable(error)) return children(data);
  if (!error) return skeleton;

  const action =
    isUnavailable(error) && navigation.canGoBack()
      ? { label: 'Go back', onPress: () => navigation.goBack() }
      : {
          label: 'Try again',
          icon: 'refresh',
          isLoading: query.isFetching,
          onPress: () => query.refetch(),
        };
  return (
    <EmptyState
      {...describeError(error)}
      message={error.message}
      action={{ variant: 'secondary', ...action }}
    />
  );
}
