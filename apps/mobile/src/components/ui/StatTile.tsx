import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '@/theme';

import { Card } from './Card';
import type { IconName } from './icon-set';
import { IconTile } from './IconTile';
import { Row } from './Stack';
import { Text } from './Text';

interface StatTileProps {
  icon: IconName;
  label: string;
  value: string;
  detail?: string;
}

const MIN_TILE_WIDTH = 128;

export function StatTile({ icon, label, value, detail }: StatTileProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessible
      role="group"
      aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Row gap="sm">
        <IconTile icon={icon} />
        <Text variant="overline" tone="secondary">
          {label}
        </Text>
      </Row>
      <View>
        <Text variant="title">{value}</Text>
        {detail ? (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

/** Wraps tiles into rows of equal height. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
