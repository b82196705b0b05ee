import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/themes';
import { useTheme } from '@/contexts/theme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

function isMaterial(name: IconName): name is keyof typeof MaterialIcons.glyphMap {
  return name in MaterialIcons.glyphMap;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 24, tone = 'text' }: IconProps): ReactNode {
  const look = { size, color: useTheme().colors[tone], 'aria-hidden': true };
  return isMaterial(name) ? (
    <MaterialIcons name={name} {...look} />
  ) : (
    <MaterialCommunityIcons name={name} {...look} />
  );
}
