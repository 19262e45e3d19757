import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardCell } from '@/components/ui/Card';
import { ContentList } from '@/components/ui/ContentList';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import type { Report, ReportBlock, ReportSection } from '@/reports/reportModel';

import { ReportBlockView } from './ReportBlockView';

const SECTIONS_PER_PAGE = 4;

interface PreviewCell {
  key: string;
  section: ReportSection;
  /** Null for the section's title. */
  block: ReportBlock | null;
  index: number;
  count: number;
}

/** Gives each table row a block of its own, so that the list can virtualize a long table. */
function splitTableRows(block: ReportBlock): ReportBlock[] {
  if (block.kind !== 'table') return [block];
  return block.rows.map((row, index) => ({
    ...block,
    heading: index === 0 ? block.heading : undefined,
    rows: [row],
  }));
}

function listCells(section: ReportSection, sectionIndex: number): PreviewCell[] {
  const blocks = [null, ...section.blocks.flatMap(splitTableRows)];
  return blocks.map((block, index) => ({
    key: `${sectionIndex} ${index}`,
    section,
    block,
    index,
    count: blocks.length,
  }));
}

function SectionTitle({ section }: { section: ReportSection }): ReactElement {
  return (
    <Column>
      <AppText variant="label" color="accentText">
        {section.label}
      </AppText>
      <AppText role="heading" variant="title">
        {section.title}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {section.subtitle}
      </AppText>
    </Column>
  );
}

function renderCell({
  item: { section, block, index, count },
}: {
  item: PreviewCell;
}): ReactElement {
  return (
    <Column style={index === count - 1 && styles.lastCell}>
      <CardCell index={index} count={count}>
        <Column style={styles.cell}>
          {block ? <ReportBlockView block={block} /> : <SectionTitle section={section} />}
        </Column>
      </CardCell>
    </Column>
  );
}

/** Draws each section of `report` as one card, and builds more sections as the list scrolls. */
export function ReportPages({
  report,
  header,
}: {
  report: Report;
  header: ReactNode;
}): ReactElement {
  const [sectionCount, setSectionCount] = useState(SECTIONS_PER_PAGE);
  const cells = useMemo(
    () =>
      report.sectionBuilders
        .slice(0, sectionCount)
        .flatMap((buildSection, index) => listCells(buildSection(), index)),
    [report, sectionCount],
  );
  return (
    <ContentList
      header={header}
      data={cells}
      renderItem={renderCell}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      onEndReached={() => {
        if (sectionCount < report.sectionBuilders.length)
          setSectionCount(sectionCount + SECTIONS_PER_PAGE);
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  lastCell: { marginBottom: SPACING.md },
});
