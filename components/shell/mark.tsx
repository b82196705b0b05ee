import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import mark from '@/assets/brand/splash.png';
import { useTheme } from '@/contexts/theme';

export function Mark({ size }: { size: number }): ReactNode {
  const { primary } = useTheme().colors;
  return (
    <Image
      source={mark}
      tintColor={primary}
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
