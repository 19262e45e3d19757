import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface ChartFrameProps {
  height: number;
  renderChart(width: number): ReactNode;
}

/** Reserves `height`, and renders the chart once its width is known, after the screen has shown. */
export function ChartFrame({ height, renderChart }: ChartFrameProps): ReactElement {
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = useDeferredValue(measuredWidth);
  return (
    <View
      testID="chartFrame"
      style={{ height }}
      onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && renderChart(width)}
    </View>
  );
}
