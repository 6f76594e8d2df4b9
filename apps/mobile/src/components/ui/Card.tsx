import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createStylesHook, RADIUS, SHADOW, SPACE } from '@/theme';

interface CardProps extends ViewProps {
  isTinted?: boolean;
}

export function Card({ isTinted, style, ...props }: CardProps): ReactNode {
  const styles = useCardStyles();
  return <View {...props} style={[styles.card, isTinted && styles.tinted, style]} />;
}

/** A card of rows with hairline dividers. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useCardStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

export const useCardStyles = createStylesHook(({ colours }) => ({
  card: {
    gap: SPACE.lg,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
    boxShadow: SHADOW.card,
  },
  tinted: { backgroundColor: colours.accent.tint, borderColor: colours.accent.border },
  list: { gap: 0, padding: 0 },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginLeft: SPACE.lg,
    backgroundColor: colours.border,
  },
}));
