import type { ReactNode } from 'react';
import { IconDisc, Spinner, Text, Touchable, type Action } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

interface AddFileButtonProps extends Required<Action> {
  /** `large` for a post's first required file. A `cell` of a grid hides the label. */
  layout: 'large' | 'row' | 'cell' | 'labelledCell';
  busy: boolean;
  invalid?: boolean;
}

export function AddFileButton({
  layout,
  label,
  icon,
  busy,
  invalid = false,
  onPress,
}: AddFileButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={busy}
      onPress={onPress}
      style={[styles.frame, styles[layout], invalid && styles.invalid]}
    >
      {busy ? (
        <Spinner />
      ) : (
        <IconDisc icon={icon} look="tonal" size={layout === 'large' ? 56 : 40} />
      )}
      {layout !== 'cell' && (
        <Text variant="subtitle" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.lg,
    backgroundColor: colors.containerLow,
  },
  large: { minHeight: 160, justifyContent: 'center', padding: space.md },
  row: { minHeight: 66, flexDirection: 'row' },
  cell: { flex: 1, justifyContent: 'center' },
  labelledCell: { flex: 1, justifyContent: 'center', gap: space.sm },
  invalid: { borderColor: colors.error },
  label: { flexShrink: 1 },
}));
