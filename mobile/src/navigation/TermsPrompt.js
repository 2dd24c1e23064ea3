import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { subscribeToErrors } from '../api/client';
import { useCurrentUser } from '../api/me';

/** Shows new terms once per launch, and again whenever the API refuses an action because of them. */
export function TermsPrompt() {
  const navigation = useNavigation();
  const { hasAcceptedCurrentTerms } = useCurrentUser();

  useEffect(() => {
    if (!hasAcceptedCurrentTerms) navigation.navigate('TermsUpdate');
  }, [hasAcceptedCurrentTerms, navigation]);

  useEffect(() => {
    return subscribeToErrors((error) => {
      if (error.code === 'terms_required') navigation.navigate('TermsUpdate');
    });
  }, [navigation]);

  return null;
}
