import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HERO_TILE_COLOR } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';
import { getInitials } from '@/domain/names';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface AvatarProps {
  name: string;
  isLarge?: boolean;
  isOnHero?: boolean;
}

export function Avatar({ name, isLarge, isOnHero }: AvatarProps): ReactElement {
  const styles = useStyles();
  const initials = getInitials(name);
  const color = isOnHero ? 'onAccent' : 'accentText';
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large, isOnHero && styles.onHero]}>
      {initials === '' ? (
        <Icon glyph={UserRound} color={color} />
      ) : (
        <AppText
          variant={isLarge ? 'section' : 'bodyStrong'}
          color={color}
          maxFontSizeMultiplier={1}
        >
          {initials}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSurface,
  },
  large: { width: 56, height: 56 },
  onHero: { backgroundColor: HERO_TILE_COLOR },
}));
