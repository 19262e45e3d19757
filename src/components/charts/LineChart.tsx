import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '@/components/ui/Headers';
import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';
import { layOutChart } from '@/domain/chartLayout';
import type { ChartSeries } from '@/domain/chartSeries';

import { ChartFrame } from './ChartFrame';
import { ChartLegend } from './ChartLegend';
import { ChartReadout } from './ChartReadout';
import { LineChartPlot } from './LineChartPlot';

const CHART_HEIGHT = 210;
const RING_SIZE = 20;

interface SelectablePlotProps {
  series: ChartSeries;
  width: number;
  selectedIndex: number;
  onSelect(index: number): void;
}

function SelectablePlot({
  series,
  width,
  selectedIndex,
  onSelect,
}: SelectablePlotProps): ReactElement {
  const styles = useStyles();
  const layout = useMemo(() => layOutChart(series, width, CHART_HEIGHT), [series, width]);
  const { points } = layout;
  const selected = points[selectedIndex];
  return (
    <>
      <LineChartPlot layout={layout} width={width} height={CHART_HEIGHT} />
      {selected && <View style={[styles.ring, { left: selected.x, top: selected.y }]} />}
      {points.map((point, index) => {
        // Each target is the vertical strip that is nearest to its point.
        const left = (point.x + (points[index - 1]?.x ?? -point.x)) / 2;
        const right = (point.x + (points[index + 1]?.x ?? 2 * width - point.x)) / 2;
        return (
          <Touchable
            key={index}
            label={`${point.detailText}: ${point.valueText}`}
            onPress={() => onSelect(index)}
            style={[styles.target, { left, width: Math.max(1, right - left) }]}
          />
        );
      })}
    </>
  );
}

export function LineChart({ series }: { series: ChartSeries }): ReactElement {
  const [selection, setSelection] = useState<{ series: ChartSeries; index: number } | null>(null);
  const selectedIndex = selection?.series === series ? selection.index : series.points.length - 1;
  const selected = series.points[selectedIndex] ?? series.points[0];

  function selectPoint(index: number): void {
    setSelection({ series, index });
  }

  return (
    <Column gap="sm">
      <SectionHeader title={series.title} caption={series.caption} />
      <ChartFrame
        height={CHART_HEIGHT}
        renderChart={(width) => (
          <SelectablePlot
            series={series}
            width={width}
            selectedIndex={selectedIndex}
            onSelect={selectPoint}
          />
        )}
      />
      <ChartLegend legend={series.legend} />
      <ChartReadout
        title={selected.valueText}
        detail={selected.detailText}
        itemName="point"
        index={selectedIndex}
        count={series.points.length}
        onSelect={selectPoint}
      />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { position: 'absolute', top: 0, bottom: 0 },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentText,
    opacity: 0.25,
  },
}));
