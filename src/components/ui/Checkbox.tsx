import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TARGET_SIZE } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon glyph={Check} color="onAccent" size={16} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
