import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/theme';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Column, Row } from './Stack';

interface NoticeProps {
  icon: IconGlyph;
  title?: string;
  message: string;
  tone?: 'info' | 'warning' | 'error';
  /** Text buttons. */
  children?: ReactNode;
}

export function Notice({
  icon,
  title,
  message,
  tone = 'info',
  children,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { backgroundColor, color } = (
    {
      info: { backgroundColor: colors.accentSurface, color: 'accentText' },
      warning: { backgroundColor: colors.instructional.surface, color: 'instructional' },
      error: { backgroundColor: colors.error.surface, color: 'error' },
    } as const
  )[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon glyph={icon} color={color} />
      <Column isFlexible>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant="caption" color={title === undefined ? 'text' : 'textSecondary'}>
          {message}
        </AppText>
        {children ? (
          <Row isWrapping style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: 14, borderRadius: RADIUS.button },
  actions: { columnGap: SPACING.xxl, rowGap: 0, marginBottom: -10 },
});
