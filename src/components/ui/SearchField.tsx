import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '@/constants/layout';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({
  label,
  placeholder,
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  return (
    <View style={styles.container}>
      <Input
        label={label}
        placeholder={placeholder ?? label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.4}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={[styles.input, value !== '' && styles.inputWithClear]}
      />
      <View style={styles.icon}>
        <Icon glyph={Search} color="textMuted" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton label="Clear search" icon={X} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { minHeight: 48, paddingLeft: MIN_TARGET_SIZE },
  inputWithClear: { paddingRight: MIN_TARGET_SIZE },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
