import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState, type EmptyStateProps } from '@/components/ui';
import { createStylesHook, SPACE } from '@/theme';

/** A full-window message that needs neither the router nor the player's data. */
export function MessageScreen(props: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  screen: { backgroundColor: colours.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACE.section },
}));
