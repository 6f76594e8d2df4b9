import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Column, Icon, ListCard } from '@/components/ui';
import { createStylesHook, RADIUS, SIZE, SPACE } from '@/theme';

interface Drag {
  sourceIndex: number;
  targetIndex: number;
  offset: number;
  rowHeight: number;
}

interface DraggableRowProps {
  index: number;
  rowCount: number;
  drag: SharedValue<Drag | null>;
  onDrop: (targetIndex: number) => void;
  children: ReactNode;
}

/** The dragged row follows the finger, and the rows that it has passed make room. */
function getRowOffset(
  index: number,
  { sourceIndex, targetIndex, offset, rowHeight }: Drag,
): number {
  'worklet';
  if (index === sourceIndex) {
    return offset;
  }
  if (index > sourceIndex) {
    return index <= targetIndex ? -rowHeight : 0;
  }
  return index >= targetIndex ? rowHeight : 0;
}

function DraggableRow({ index, rowCount, drag, onDrop, children }: DraggableRowProps): ReactNode {
  const styles = useStyles();
  const height = useSharedValue<number>(SIZE.largeControl);
  const dragStyle = useAnimatedStyle(() => {
    const current = drag.get();
    return {
      zIndex: current?.sourceIndex === index ? 1 : 0,
      transform: [{ translateY: current ? getRowOffset(index, current) : 0 }],
    };
  });

  const panGesture = Gesture.Pan()
    .minDistance(2)
    .onUpdate(({ translationY }) => {
      const rowHeight = height.get();
      const offset = Math.max(
        -index * rowHeight,
        Math.min(translationY, (rowCount - 1 - index) * rowHeight),
      );
      drag.set({
        sourceIndex: index,
        targetIndex: index + Math.round(offset / rowHeight),
        offset,
        rowHeight,
      });
    })
    .onEnd(() => scheduleOnRN(onDrop, drag.get()?.targetIndex ?? index));

  return (
    <Animated.View
      onLayout={(event) => height.set(event.nativeEvent.layout.height)}
      style={[styles.row, dragStyle]}
    >
      <GestureDetector gesture={panGesture}>
        <View aria-hidden collapsable={false} style={styles.handle}>
          <Icon name="drag" tone="secondary" />
        </View>
      </GestureDetector>
      <Column isFlexible>{children}</Column>
    </Animated.View>
  );
}

interface ReorderableListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  onMove: (item: Item, targetIndex: number) => Promise<void>;
}

export function ReorderableList<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
}: ReorderableListProps<Item>): ReactNode {
  const drag = useSharedValue<Drag | null>(null);
  return (
    <ListCard>
      {items.map((item, index) => (
        <DraggableRow
          key={item.id}
          index={index}
          rowCount={items.length}
          drag={drag}
          onDrop={(targetIndex) => void onMove(item, targetIndex).finally(() => drag.set(null))}
        >
          {renderItem(item, index)}
        </DraggableRow>
      ))}
    </ListCard>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  row: { flexDirection: 'row', borderRadius: RADIUS.card, backgroundColor: colours.card },
  // Overlaps the padding of the row beside it.
  handle: {
    zIndex: 1,
    width: SIZE.touchTarget,
    marginRight: -SPACE.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
