import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, radius, space } from '@/constants/layout';
import type { Action } from './button';
import { IconButton } from './icon-button';

const SIZE = 56;

/** The room that a list leaves at its end, so that its last item clears the button. */
export const FAB_CLEARANCE = SIZE + 2 * space.md;

export function Fab(action: Required<Action>): ReactNode {
  return <IconButton look="filled" style={styles.fab} {...action} />;
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    width: SIZE,
    height: SIZE,
    borderRadius: radius.lg,
    boxShadow: FLOATING_SHADOW,
  },
});
