import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { HERO_TILE_COLOR, LIGHT_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { MODE_LABELS } from '@/domain/formatting';
import type { AssessmentMode } from '@/domain/types';

interface ModeButtonsProps {
  isSideBySide: boolean;
  onSelect(mode: AssessmentMode): void;
}

export function ModeButtons({ isSideBySide, onSelect }: ModeButtonsProps): ReactElement {
  const buttonStyle = isSideBySide && styles.column;
  return (
    <View style={isSideBySide ? styles.row : styles.stack}>
      <Touchable label={MODE_LABELS.live} onPress={() => onSelect('live')} style={buttonStyle}>
        <Hero style={styles.hero}>
          <View style={styles.heroTile}>
            <Icon glyph={Timer} color="onAccent" size={22} />
          </View>
          <Row gap="md" style={styles.heroContent}>
            <Column isFlexible>
              <AppText variant="title" color="onAccent">
                {MODE_LABELS.live}
              </AppText>
              <AppText variant="chip" weight="400" color="onAccentMuted">
                Time a reading and tap to mark, with your eyes on the child.
              </AppText>
            </Column>
            <View style={styles.arrow}>
              <Icon glyph={ArrowRight} color="accentOnLight" />
            </View>
          </Row>
        </Hero>
      </Touchable>
      <Touchable label={MODE_LABELS.manual} onPress={() => onSelect('manual')} style={buttonStyle}>
        <Card style={styles.manualCard}>
          <IconTile icon={PencilLine} />
          <Column isFlexible>
            <AppText variant="section">{MODE_LABELS.manual}</AppText>
            <AppText variant="caption" color="textMuted">
              Score a record you took on paper.
            </AppText>
          </Column>
          <Icon glyph={ChevronRight} color="textMuted" size={18} />
        </Card>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.xl },
  column: { flex: 1 },
  hero: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADIUS.hero },
  heroTile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: HERO_TILE_COLOR,
  },
  heroContent: { alignItems: 'flex-end' },
  arrow: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: LIGHT_COLORS.surface,
  },
  manualCard: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xl,
  },
});
