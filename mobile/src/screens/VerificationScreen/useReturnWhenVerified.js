import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { invalidateResources } from '../../api/queryClient';
import { showToast } from '../../components/overlay/Toast';

/** Goes back to the previous screen, which kept its input, as soon as `shouldReturn` holds. */
export function useReturnWhenVerified(shouldReturn) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!shouldReturn || !isFocused) return;
    // That screen reads the badges from the profile, which may have missed the live event.
    invalidateResources(queryClient, ['me']);
    showToast('You’re verified');
    navigation.goBack();
  }, [shouldReturn, isFocused, navigation, queryClient]);
}
