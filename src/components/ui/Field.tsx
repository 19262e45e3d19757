import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function ErrorText({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View style={styles.error}>
      <View style={styles.errorIcon}>
        <Icon glyph={CircleAlert} color="error" size={15} />
      </View>
      <AppText role="alert" variant="caption" color="error" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A control with its label above it, and its error message or hint under it. */
export function Field({ label, hint, errorMessage, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {errorMessage !== undefined && <ErrorText message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
  errorIcon: { paddingTop: 2 },
  errorText: { flex: 1 },
});
