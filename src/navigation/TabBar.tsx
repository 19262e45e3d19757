import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconGlyph } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconGlyph> = {
  Assess: BookOpenCheck,
  Students: Users,
  History,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - SPACING.sm, SPACING.xs) }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <View style={[styles.iconPill, isSelected && styles.selectedPill]}>
              <Icon glyph={TAB_ICONS[route.name as keyof TabParamList]} color={color} size={22} />
            </View>
            <AppText variant="tab" color={color}>
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}, 0 -4px 14px ${colors.shadow}`,
  },
  tab: {
    flex: 1,
    maxWidth: 124,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  iconPill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  selectedPill: { backgroundColor: colors.accentSurface },
}));
