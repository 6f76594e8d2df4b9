import { router, useNavigation } from 'expo-router';

import { usePracticeData } from './usePracticeData';

/** Returns the function that leaves the calling screen. Once it has left, further calls do nothing. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const isOnboarded = usePracticeData((data) => data.isOnboarded);

  return () => {
    if (!navigation.isFocused()) {
      return;
    }
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      router.replace(isOnboarded ? '/' : '/onboarding');
    }
  };
}
