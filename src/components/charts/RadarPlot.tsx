import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Polygon } from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/context/theme';
import type { RadarAxis } from '@/domain/radar';

const MAX_RADIUS = 92;
const LABEL_WIDTH = 84;
const AXIS_TARGET_SIZE = 56;
const RING_FRACTIONS = [0.25, 0.5, 0.75, 1];

interface RadarPlotProps {
  axes: RadarAxis[];
  width: number;
  height: number;
  selectedIndex: number;
  onSelect(index: number): void;
}

export function RadarPlot({
  axes,
  width,
  height,
  selectedIndex,
  onSelect,
}: RadarPlotProps): ReactElement {
  const colors = useColors();
  const center = { x: width / 2, y: height / 2 + 5 };
  const radius = Math.min(MAX_RADIUS, width / 2 - LABEL_WIDTH + 4);

  /** Returns the angle in radians, counterclockwise from the right. Axes run clockwise from the top. */
  function getAngle(axisIndex: number): number {
    return (2.5 * Math.PI - (2 * Math.PI * axisIndex) / axes.length) % (2 * Math.PI);
  }

  function getPosition(axisIndex: number, fraction: number): { x: number; y: number } {
    const angle = getAngle(axisIndex);
    return {
      x: center.x + radius * fraction * Math.cos(angle),
      y: center.y - radius * fraction * Math.sin(angle),
    };
  }

  function getLabelPosition(axisIndex: number): { left: number; top: number } {
    const { x, y } = getPosition(axisIndex, 1);
    const cosine = Math.cos(getAngle(axisIndex));
    const isBeside = Math.abs(cosine) > 0.9;
    const offsetX = isBeside ? Math.sign(cosine) * (LABEL_WIDTH / 2) : cosine * 24;
    const offsetY = isBeside ? 0 : Math.sign(y - center.y) * 20;
    return { left: x + offsetX - LABEL_WIDTH / 2, top: y + offsetY - MIN_TARGET_SIZE / 2 };
  }

  return (
    <>
      <Svg aria-hidden width={width} height={height}>
        {RING_FRACTIONS.map((fraction) => (
          <Polygon
            key={fraction}
            points={axes
              .map((_, index) => getPosition(index, fraction))
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={colors.border}
            strokeWidth={1.5}
          />
        ))}
        {axes.map((axis, index) => {
          const { x, y } = getPosition(index, 1);
          const stroke = index === selectedIndex ? colors.accentText : colors.border;
          return (
            <Line key={axis.label} x1={center.x} y1={center.y} x2={x} y2={y} stroke={stroke} />
          );
        })}
        <VictoryArea
          polar
          standalone={false}
          groupComponent={<G />}
          origin={center}
          domain={{ x: [0, 2 * Math.PI], y: [0, 1] }}
          range={{ x: [0, 2 * Math.PI], y: [0, radius] }}
          data={axes.map((axis, index) => ({ x: getAngle(index), y: axis.scaledValue }))}
          style={{
            data: {
              fill: colors.accentText,
              fillOpacity: 0.2,
              stroke: colors.accentText,
              strokeWidth: 2,
            },
          }}
        />
        {axes.map((axis, index) => {
          const { x, y } = getPosition(index, axis.scaledValue);
          return (
            <Circle
              key={axis.label}
              cx={x}
              cy={y}
              r={index === selectedIndex ? 6.5 : 3.5}
              fill={colors.accentText}
            />
          );
        })}
      </Svg>
      {axes.map((axis, index) => {
        const { x, y } = getPosition(index, 0.65);
        return (
          <Touchable
            key={axis.label}
            aria-hidden
            tabIndex={-1}
            label={axis.label}
            onPress={() => onSelect(index)}
            style={[styles.axisTarget, { left: x, top: y }]}
          />
        );
      })}
      {axes.map((axis, index) => (
        <Touchable
          key={axis.label}
          label={`${axis.label}: ${axis.valueText}`}
          onPress={() => onSelect(index)}
          style={[styles.label, getLabelPosition(index)]}
        >
          <AppText
            variant={index === selectedIndex ? 'badge' : 'small'}
            color={index === selectedIndex ? 'accentText' : 'textSecondary'}
            align="center"
            maxFontSizeMultiplier={1}
          >
            {axis.label}
          </AppText>
        </Touchable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  axisTarget: {
    position: 'absolute',
    width: AXIS_TARGET_SIZE,
    height: AXIS_TARGET_SIZE,
    margin: -AXIS_TARGET_SIZE / 2,
  },
});
