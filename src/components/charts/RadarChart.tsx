import { useState, type ReactElement } from 'react';

import { SectionHeader } from '@/components/ui/Headers';
import { Column } from '@/components/ui/Stack';
import type { RadarAxis } from '@/domain/radar';

import { ChartFrame } from './ChartFrame';
import { ChartReadout } from './ChartReadout';
import { RadarPlot } from './RadarPlot';

const CHART_HEIGHT = 235;

export function RadarChart({ axes }: { axes: RadarAxis[] }): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selected = axes[selectedIndex];
  return (
    <Column gap="sm">
      <SectionHeader title="Reading profile" caption="Tap an axis" />
      <ChartFrame
        height={CHART_HEIGHT}
        renderChart={(width) => (
          <RadarPlot
            axes={axes}
            width={width}
            height={CHART_HEIGHT}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
        )}
      />
      {selected && (
        <ChartReadout
          title={selected.valueText}
          detail={selected.label}
          itemName="axis"
          index={selectedIndex}
          count={axes.length}
          onSelect={setSelectedIndex}
        />
      )}
    </Column>
  );
}
