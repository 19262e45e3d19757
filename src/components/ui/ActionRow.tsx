import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Icon, type IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface ActionRowProps {
  title: string;
  subtitle?: string;
  icon: IconGlyph;
  isDestructive?: boolean;
  onPress(): void;
}

export function ActionRow({
  title,
  subtitle,
  icon,
  isDestructive,
  onPress,
}: ActionRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      titleColor={isDestructive ? 'error' : 'text'}
      leading={<IconTile icon={icon} isDestructive={isDestructive} />}
      trailing={<Icon glyph={ChevronRight} color="textMuted" size={18} />}
      onPress={onPress}
    />
  );
}
