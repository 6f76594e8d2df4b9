import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BarChartCard } from '@/components/charts/BarChartCard';
import { Card, Column, ListCard, ListRow, ProgressBar, Row, Section, Text } from '@/components/ui';

import type { ReportContent, ReportLine } from './report-content';

/** A report over years has thousands of notes. The page and the text include them all. */
const MAX_PREVIEW_LINE_COUNT = 50;

function Figure({ label, value }: ReportLine): ReactNode {
  return (
    <Row accessible gap="xs" canWrap style={styles.figure}>
      <Text>{label}</Text>
      <Text variant="label">{value}</Text>
    </Row>
  );
}

export function ReportPreview({ content }: { content: ReportContent }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card isTinted>
        <Text variant="heading" headingLevel={2}>
          {content.period}
        </Text>
        <Column gap="xs">
          {content.figures.map((figure) => (
            <Figure key={figure.label} {...figure} />
          ))}
        </Column>
      </Card>
      <BarChartCard {...content.chart} />
      <Section title={content.areas.title}>
        <Card>
          {content.areas.lines.map((line, index) => (
            <Column key={index} gap="xs">
              <Figure {...line} />
              <ProgressBar {...line} />
            </Column>
          ))}
        </Card>
      </Section>
      {content.sections.map(({ title, lines }) => (
        <Section
          key={title}
          title={title}
          description={
            lines.length > MAX_PREVIEW_LINE_COUNT
              ? t('status.more', { total: lines.length - MAX_PREVIEW_LINE_COUNT })
              : undefined
          }
        >
          <ListCard>
            {lines.slice(0, MAX_PREVIEW_LINE_COUNT).map(({ label, value }, index) => (
              <ListRow key={index} label={label} description={value} />
            ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { justifyContent: 'space-between' },
});
