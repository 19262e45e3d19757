import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/Headers';
import { Row } from '@/components/ui/Stack';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';

const STEPS = [
  'Choose a student and a passage.',
  'Tap left for errors, right for self-corrections.',
  'Get the level, then save or share it.',
];

export function FirstStepsCard(): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <SectionHeader title="Your first running record" />
      {STEPS.map((step, index) => (
        <Row key={step} accessible gap="md">
          <View style={styles.stepNumber}>
            <AppText variant="badge" color="accentText" maxFontSizeMultiplier={1}>
              {index + 1}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary" style={styles.stepText}>
            {step}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepNumber: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSurface,
  },
  stepText: { flex: 1 },
}));
