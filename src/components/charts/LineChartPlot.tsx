import { memo, type ReactElement } from 'react';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';

import { getFontStyle, type FontWeight } from '@/constants/typography';
import { useColors } from '@/context/theme';
import type { ChartLayout, PositionedLabel } from '@/domain/chartLayout';

interface LabelsProps {
  labels: PositionedLabel[];
  anchor: 'middle' | 'end';
  color: string;
  weight: FontWeight;
}

function Labels({ labels, anchor, color, weight }: LabelsProps): ReactElement[] {
  return labels.map(({ x, y, text }) => (
    <SvgText
      key={`${x} ${y} ${text}`}
      x={x}
      y={y}
      textAnchor={anchor}
      fill={color}
      fontSize={11}
      {...getFontStyle(weight, text)}
    >
      {text}
    </SvgText>
  ));
}

interface LineChartPlotProps {
  layout: ChartLayout;
  width: number;
  height: number;
}

export const LineChartPlot = memo(function LineChartPlot({
  layout,
  width,
  height,
}: LineChartPlotProps): ReactElement {
  const colors = useColors();
  const { left, right } = layout.plot;
  // The layout is in points from the top left, so Victory gets a domain that maps one to one.
  const seriesProps = {
    standalone: false,
    width,
    height,
    padding: 0,
    domain: { x: [0, width] as [number, number], y: [0, height] as [number, number] },
    data: layout.points.map(({ x, y, isHollow }) => ({ x, y: height - y, isHollow })),
    groupComponent: <G />,
  };
  return (
    <Svg aria-hidden width={width} height={height}>
      {layout.bands.map((band) => (
        <Rect
          key={band.level}
          x={left}
          y={band.y}
          width={right - left}
          height={band.height}
          fill={colors[band.level].surface}
          opacity={0.6}
        />
      ))}
      {layout.gridLineYs.map((y) => (
        <Line key={y} x1={left} x2={right} y1={y} y2={y} stroke={colors.border} />
      ))}
      {layout.dashedLines.map(({ x1, x2, y }) => (
        <Line
          key={`${x1} ${y}`}
          x1={x1}
          x2={x2}
          y1={y}
          y2={y}
          stroke={colors.textMuted}
          strokeDasharray="4 4"
        />
      ))}
      <VictoryLine
        {...seriesProps}
        style={{ data: { stroke: colors.accentText, strokeWidth: 2, strokeLinejoin: 'round' } }}
      />
      {layout.markerRadius !== null && (
        <VictoryScatter
          {...seriesProps}
          size={layout.markerRadius}
          style={{
            data: {
              stroke: colors.accentText,
              strokeWidth: layout.markerRadius / 2,
              fill: ({ datum }) => (datum.isHollow ? colors.surface : colors.accentText),
            },
          }}
        />
      )}
      <Labels labels={layout.valueLabels} anchor="end" color={colors.textMuted} weight="400" />
      <Labels labels={layout.timeLabels} anchor="middle" color={colors.textMuted} weight="400" />
      <Labels labels={layout.annotations} anchor="middle" color={colors.text} weight="600" />
    </Svg>
  );
});
