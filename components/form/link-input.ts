import type { InputBoxProps } from '@/components/ui';

/** The props of an input that takes a URL. */
export const LINK_INPUT = {
  icon: 'link',
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies InputBoxProps;
