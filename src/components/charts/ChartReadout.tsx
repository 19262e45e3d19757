import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';

interface ChartReadoutProps {
  title: string;
  detail: string;
  /** What the arrows step through, for VoiceOver. */
  itemName: string;
  index: number;
  count: number;
  onSelect(index: number): void;
}

/** Shows the selected value. Its arrows reach points that are too close together to tap. */
export function ChartReadout({
  title,
  detail,
  itemName,
  index,
  count,
  onSelect,
}: ChartReadoutProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.readout}>
      <IconButton
        label={`Previous ${itemName}`}
        icon={ChevronLeft}
        isDisabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <Column accessible isFlexible>
        <AppText variant="chip" weight="600" align="center">
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary" align="center">
          {detail}
        </AppText>
      </Column>
      <IconButton
        label={`Next ${itemName}`}
        icon={ChevronRight}
        isDisabled={index === count - 1}
        onPress={() => onSelect(index + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
