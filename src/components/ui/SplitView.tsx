import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/context/theme';

/** Shows `detail` beside `list`, or only `list` if `detail` is null. The list stays mounted. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={detail === null ? styles.flexiblePane : styles.listPane}>{list}</View>
      {detail !== null && <View style={styles.flexiblePane}>{detail}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { width: 390, borderRightWidth: 1, borderColor: colors.border },
  flexiblePane: { flex: 1, minWidth: 0 },
}));
