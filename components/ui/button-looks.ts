import type { ViewStyle } from 'react-native';
import type { Tone } from '@/constants/themes';
import { useTheme } from '@/contexts/theme';

interface Look {
  readonly content: Tone;
  readonly ground?: Tone;
  readonly border?: Tone;
}

const LOOKS = {
  filled: { content: 'onPrimary', ground: 'primary' },
  tonal: { content: 'onPrimaryContainer', ground: 'primaryContainer' },
  neutral: { content: 'text', ground: 'container' },
  outlined: { content: 'primary', border: 'outline' },
  text: { content: 'primary' },
  plain: { content: 'text' },
  danger: { content: 'onErrorContainer', ground: 'errorContainer' },
  filledOnArtwork: { content: 'onPrimaryFixed', ground: 'primaryFixed' },
  onArtwork: { content: 'onArtwork', ground: 'scrim' },
} as const satisfies Record<string, Look>;

export type ButtonLook = keyof typeof LOOKS;

export function useButtonLook(name: ButtonLook): { tone: Tone; surface: ViewStyle } {
  const { colors } = useTheme();
  const { content, ground, border }: Look = LOOKS[name];
  return {
    tone: content,
    surface: {
      backgroundColor: ground && colors[ground],
      ...(border && { borderWidth: 1, borderColor: colors[border] }),
    },
  };
}
