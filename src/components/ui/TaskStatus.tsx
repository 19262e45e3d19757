import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';
import type { TaskState } from '@/hooks/useTask';

import { ErrorText } from './Field';

/** The progress bar or the error message of `task`, if it has either. */
export function TaskStatus({ task }: { task: TaskState }): ReactElement | null {
  const styles = useStyles();
  if (task.errorMessage !== null) return <ErrorText message={task.errorMessage} />;
  if (task.progress === null) return null;
  const percentage = Math.round(task.progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
