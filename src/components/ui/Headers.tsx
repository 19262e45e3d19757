import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useGoBack } from '@/hooks/useGoBack';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

export const STACK_HEADER_HEIGHT = 48;

interface StackHeaderProps {
  title?: string;
  isOnHero?: boolean;
  action?: ReactNode;
}

/** The bar of a pushed screen, with its Back button. */
export function StackHeader({ title, isOnHero, action }: StackHeaderProps): ReactElement {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.stackHeader, { marginTop: insets.top }]}>
      <IconButton
        label="Back"
        icon={ChevronLeft}
        variant={isOnHero ? 'onHero' : 'plain'}
        onPress={goBack}
      />
      <Column isFlexible>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="section"
            color={isOnHero ? 'onAccent' : 'text'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        )}
      </Column>
      <View style={action ? styles.action : styles.titleSpacer}>{action}</View>
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  overline?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function TabHeader({ title, overline, children }: TabHeaderProps): ReactElement {
  return (
    <Row isWrapping isJustified style={styles.tabHeader}>
      <Column style={styles.shrinking}>
        {overline !== undefined && (
          <AppText variant="caption" color="textMuted">
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant="screenTitle">
          {title}
        </AppText>
      </Column>
      <Row>{children}</Row>
    </Row>
  );
}

interface SectionHeaderProps {
  title: string;
  caption?: string;
  /** A text button. */
  children?: ReactNode;
}

export function SectionHeader({ title, caption, children }: SectionHeaderProps): ReactElement {
  return (
    <Row isWrapping isJustified style={styles.sectionHeader}>
      <AppText role="heading" variant="section" style={styles.shrinking}>
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textMuted" style={styles.shrinking}>
          {caption}
        </AppText>
      )}
      {children ? <View style={styles.sectionAction}>{children}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackHeader: { minHeight: STACK_HEADER_HEIGHT, paddingHorizontal: SPACING.xs },
  action: { marginRight: SPACING.md },
  titleSpacer: { width: MIN_TARGET_SIZE },
  tabHeader: { minHeight: MIN_TARGET_SIZE },
  sectionHeader: { rowGap: 0 },
  // The button's target extends beyond the header, so that it does not add to the header's height.
  sectionAction: { marginVertical: -10 },
  shrinking: { flexShrink: 1 },
});
