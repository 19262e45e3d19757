import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import { AppText } from '@/components/ui/AppText';
import { DefinitionList } from '@/components/ui/DefinitionList';
import { SectionHeader } from '@/components/ui/Headers';
import { LevelBadge } from '@/components/ui/LevelBadge';
import { Column, Row } from '@/components/ui/Stack';
import { StatisticGrid } from '@/components/ui/StatisticGrid';
import { SPACING } from '@/constants/layout';
import { MISSING_VALUE } from '@/domain/formatting';
import type { ReportBlock, ReportTableRow } from '@/reports/reportModel';

function Paragraph({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary">
      {text}
    </AppText>
  );
}

/** A phone is too narrow for the table's columns, so each cell has its own label. */
function TableRowView({ row, columns }: { row: ReportTableRow; columns: string[] }): ReactElement {
  return (
    <Column accessible gap="xs">
      <AppText variant="chip" weight="600">
        {[row.title, row.subtitle].filter(Boolean).join(' · ')}
      </AppText>
      <Row isWrapping style={styles.cells}>
        {row.cells.map(
          (cell, index) =>
            cell !== MISSING_VALUE && (
              <View key={columns[index + 1]} style={styles.cell}>
                <AppText variant="small" color="textMuted">
                  {columns[index + 1]}
                </AppText>
                <AppText variant="label">{cell}</AppText>
              </View>
            ),
        )}
      </Row>
      {row.note !== null && <Paragraph text={row.note} />}
    </Column>
  );
}

function renderContent(block: ReportBlock): ReactElement | ReactElement[] {
  switch (block.kind) {
    case 'score':
      return (
        <Column accessible>
          <Row isWrapping gap="md">
            <AppText variant="screenTitle" color={block.level}>
              {block.accuracyText}
            </AppText>
            <LevelBadge level={block.level} isLarge />
          </Row>
          <AppText variant="bodyStrong">{block.title}</AppText>
          {block.lines.map((line) => (
            <Paragraph key={line} text={line} />
          ))}
        </Column>
      );
    case 'statistics':
      return (
        <>
          {block.caption !== undefined && <Paragraph text={block.caption} />}
          <StatisticGrid statistics={block.statistics} />
          {block.summary !== undefined && <Paragraph text={block.summary} />}
        </>
      );
    case 'charts':
      return (
        <Column gap="xl">
          {block.charts.map((series) => (
            <LineChart key={series.title} series={series} />
          ))}
        </Column>
      );
    case 'definitions':
      return <DefinitionList entries={block.entries} />;
    case 'paragraph':
      return <Paragraph text={block.text} />;
    case 'table':
      return block.rows.map((row, index) => (
        <TableRowView key={index} row={row} columns={block.columns} />
      ));
  }
}

export function ReportBlockView({ block }: { block: ReportBlock }): ReactElement {
  return (
    <Column gap="sm">
      {'heading' in block && block.heading !== undefined && <SectionHeader title={block.heading} />}
      {renderContent(block)}
    </Column>
  );
}

const styles = StyleSheet.create({
  cells: { columnGap: 0, rowGap: 2 },
  cell: {
    minWidth: '45%',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    paddingRight: SPACING.sm,
  },
});
