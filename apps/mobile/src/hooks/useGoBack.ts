import { router, useNavigation } from 'expo-router';

/** Returns the function that leaves the calling screen. Once it has left, further calls do nothing. */
export function useGoBack(): () => void {
  const navigation = useNavigation();

  return () => {
    if (!navigation.isFocused()) {
      return;
    }
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      router.replace('/');
    }
  };
}
