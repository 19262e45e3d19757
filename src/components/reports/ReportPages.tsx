import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardCell } from '@/components/ui/Card';
import { ContentList } from '@/components/ui/ContentList';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import type { Report, ReportSection } from '@/reports/reportModel';

import { ReportBlockView } from './ReportBlockView';

interface PageItem {
  key: string;
  section: ReportSection;
  /** 0 for the section's header, otherwise the block's index plus 1. */
  cellIndex: number;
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

function renderItem({ item: { section, cellIndex } }: { item: PageItem }): ReactElement {
  const block = section.blocks[cellIndex - 1];
  return (
    <Column style={cellIndex === section.blocks.length && styles.lastCell}>
      <CardCell index={cellIndex} count={section.blocks.length + 1}>
        <Column style={styles.cell}>
          {block ? <ReportBlockView block={block} /> : <SectionTitle section={section} />}
        </Column>
      </CardCell>
    </Column>
  );
}

/** Draws each section of `report` as one card. */
export function ReportPages({
  report,
  header,
}: {
  report: Report;
  header: ReactNode;
}): ReactElement {
  const items = report.sections.flatMap((section, sectionIndex) =>
    Array.from({ length: section.blocks.length + 1 }, (_, cellIndex) => ({
      key: `${sectionIndex} ${cellIndex}`,
      section,
      cellIndex,
    })),
  );
  return (
    <ContentList
      header={header}
      data={items}
      renderItem={renderItem}
      initialNumToRender={7}
      maxToRenderPerBatch={2}
    />
  );
}

const styles = StyleSheet.create({
  cell: { padding: SPACING.lg },
  lastCell: { marginBottom: SPACING.md },
});
