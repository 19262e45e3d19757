import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { MIN_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/context/theme';

import { AppText } from './AppText';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A labeled switch. The label toggles it too, because a native switch is under 44 points high. */
export function Toggle({ label, description, value, onChange }: ToggleProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="md">
      <Touchable
        label=""
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </Touchable>
      <Switch
        accessibilityLabel={label}
        accessibilityHint={description}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.accent, false: colors.neutralFill }}
        style={styles.switch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  // React Native aligns a switch to the start of the cross axis by default.
  switch: { alignSelf: 'center' },
});
