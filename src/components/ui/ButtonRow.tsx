import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Stack';

/** Stretches buttons across a row, and moves one to its own row when the titles do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row isWrapping>
      {Children.map(children, (child) => (
        <View style={styles.button}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' } });
