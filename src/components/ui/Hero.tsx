import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { HERO_CIRCLE_COLOR, HERO_GRADIENT } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';

const HeroBackground = memo(function HeroBackground(): ReactElement {
  return (
    <LinearGradient
      colors={HERO_GRADIENT}
      locations={[0, 0.55, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      <View style={[styles.circle, styles.largeCircle]} />
      <View style={[styles.circle, styles.smallCircle]} />
    </LinearGradient>
  );
});

export function Hero({ style, children, ...props }: ViewProps): ReactElement {
  return (
    <View {...props} style={[styles.hero, style]}>
      <HeroBackground />
      {children}
    </View>
  );
}

/** A hero at the top of a screen. It makes the status bar light while the screen has focus. */
export function ScreenHero({ children, ...props }: ViewProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <Hero {...props}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', backgroundColor: HERO_GRADIENT[1] },
  circle: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: HERO_CIRCLE_COLOR },
  largeCircle: { width: 200, height: 200, top: -80, right: -60 },
  smallCircle: { width: 110, height: 110, bottom: -66, right: 76 },
});
