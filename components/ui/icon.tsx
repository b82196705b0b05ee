import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';
import communityGlyphs from '@/assets/icons/MaterialCommunityIcons.json';
import communityFont from '@/assets/icons/MaterialCommunityIcons.ttf';
import materialGlyphs from '@/assets/icons/MaterialIcons.json';
import materialFont from '@/assets/icons/MaterialIcons.ttf';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/themes';
import { useTheme } from '@/contexts/theme';

const MaterialIcon = createIconSet(materialGlyphs, 'material', materialFont);
const CommunityIcon = createIconSet(communityGlyphs, 'material-community', communityFont);

export const ICON_FONTS = { ...MaterialIcon.font, ...CommunityIcon.font };

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

function isMaterial(name: IconName): name is keyof typeof materialGlyphs {
  return name in materialGlyphs;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 24, tone = 'text' }: IconProps): ReactNode {
  const glyphProps = { size, color: useTheme().colors[tone], 'aria-hidden': true };
  return isMaterial(name) ? (
    <MaterialIcon name={name} {...glyphProps} />
  ) : (
    <CommunityIcon name={name} {...glyphProps} />
  );
}
