import { useNavigationState } from 'expo-router/react-navigation';
import { type ReactNode, useDeferredValue } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

interface TabSceneProps {
  routeKey: string;
  children: ReactNode;
}

/** An unselected tab mounts in the background, so that selecting it has nothing to render. */
export function TabScene({ routeKey, children }: TabSceneProps): ReactNode {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  const isMounted = useDeferredValue(true, isSelected) || isSelected;
  return (
    <View style={[styles.scene, !isSelected && styles.unselected]}>{isMounted && children}</View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // A phone detaches an unselected tab. A browser only covers it, and would let it take the focus.
  unselected: Platform.select({ web: { display: 'none' }, default: {} }),
});
