import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.xl,
    backgroundColor: colors.containerLow,
  },
}));
