import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, radius, space } from '@/constants/layout';
import type { Action } from './button';
import { IconButton } from './icon-button';

const SIZE = 56;

/** The room that a list leaves at its end, so that its last item clears the button. */
export const FAB_CLEARANCE = SIZE + 2 * space.md;

interface FabProps extends Required<Action> {
  /** The bottom safe area inset, on a screen that has no tab bar to cover it. */
  bottomInset?: number;
}

export function Fab({ bottomInset = 0, ...action }: FabProps): ReactNode {
  const bottom = bottomInset + space.md;
  return <IconButton look="filled" style={[styles.fab, { bottom }]} {...action} />;
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: space.md,
    width: SIZE,
    height: SIZE,
    borderRadius: radius.lg,
    boxShadow: FLOATING_SHADOW,
  },
});
