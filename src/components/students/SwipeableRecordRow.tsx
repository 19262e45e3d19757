import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { getScoreLabel, ScoreDetail } from '@/components/ui/ScoreDetail';
import { createThemedStyles } from '@/context/theme';
import { formatShortDate } from '@/domain/dates';
import {
  formatPassageTitle,
  formatSpeedWithUnit,
  formatTextLevel,
  joinDetails,
} from '@/domain/formatting';
import { calculateScores } from '@/domain/scoring';
import type { Assessment, SpeedUnit } from '@/domain/types';

const DELETE_SWIPE_DISTANCE = 110;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface SwipeableRecordRowProps {
  record: Assessment;
  primarySpeed: SpeedUnit;
  now: Date;
  onPress(assessmentId: string): void;
  /** Resolves to false if the record was not deleted. */
  onDelete(record: Assessment): Promise<boolean>;
}

function DeleteIndicator(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.deleteIndicator}>
      <Icon glyph={Trash2} color="onAccent" />
      <AppText variant="badge" color="onAccent" maxFontSizeMultiplier={1.3}>
        Delete
      </AppText>
    </View>
  );
}

export const SwipeableRecordRow = memo(function SwipeableRecordRow({
  record,
  primarySpeed,
  now,
  onPress,
  onDelete,
}: SwipeableRecordRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function deleteRecord(): Promise<void> {
    if (!(await onDelete(record))) swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      // A swipe to the right belongs to the screen's back gesture.
      dragOffsetFromLeftEdge={1000}
      renderRightActions={() => <DeleteIndicator />}
      onSwipeableWillOpen={() => void deleteRecord()}
      childrenContainerStyle={styles.row}
    >
      <ListRow
        isTruncated
        title={formatPassageTitle(record.passageTitle)}
        subtitle={joinDetails(
          formatShortDate(record.assessedAt, now),
          formatTextLevel(record.textLevel),
          formatSpeedWithUnit(calculateScores(record), primarySpeed),
        )}
        detail={<ScoreDetail score={record} />}
        detailLabel={getScoreLabel(record)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => void deleteRecord()}
        onPress={() => onPress(record.id)}
      />
    </Swipeable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  deleteIndicator: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    flexDirection: 'row',
    gap: 6,
    paddingRight: 20,
    backgroundColor: colors.destructiveSurface,
  },
}));
