import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { RADIUS, SIZE, SPACE } from '@/theme';

import { Icon } from './Icon';
import { Column } from './Stack';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  description?: string;
  descriptionLineLimit?: number;
  /** The player's own text, of which the first lines show under the description. */
  excerpt?: string;
  value?: string;
  tone?: Tone;
  /** Decoration, which is omitted when the text is large. */
  leading?: ReactNode;
  /** Controls at the end of the row. They stay outside the row's own press target. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const {
    label,
    description,
    descriptionLineLimit,
    excerpt,
    value,
    tone,
    leading,
    trailing,
    onPress,
  } = props;
  const { hasLargeText } = useLayout();
  const contentStyle = [
    styles.content,
    Boolean(trailing) && !hasLargeText && styles.besideTrailing,
  ];
  const content = (
    <>
      {!hasLargeText && leading}
      <Column isFlexible>
        <View style={styles.heading}>
          <Text variant="cardTitle" tone={tone} style={styles.headingText}>
            {label}
          </Text>
          {value ? (
            <Text variant="label" tone="secondary" style={styles.headingText}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text tone="secondary" numberOfLines={descriptionLineLimit}>
            {description}
          </Text>
        ) : null}
        {excerpt ? <Text numberOfLines={3}>{excerpt}</Text> : null}
      </Column>
    </>
  );

  const body = onPress ? (
    <Touchable onPress={onPress} style={contentStyle}>
      {content}
      {!trailing && !hasLargeText && <Icon name="forward" size={18} tone="secondary" />}
    </Touchable>
  ) : (
    <View accessible style={contentStyle}>
      {content}
    </View>
  );

  return trailing ? (
    <View style={!hasLargeText && styles.row}>
      {body}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  ) : (
    body
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    minHeight: SIZE.largeControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  besideTrailing: { flex: 1, paddingRight: 0 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  headingText: { maxWidth: '100%' },
  trailing: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: SPACE.sm,
  },
});
