import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { COLUMN_WIDTH, radius, space, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';
import type { Action } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const CHIP_HEIGHT = 36;

interface ChipProps extends Action {
  /** `checkbox` and `radio` choose, `remove` takes a choice back, `menu` opens a sheet. */
  kind?: 'button' | 'checkbox' | 'radio' | 'remove' | 'menu';
  selected?: boolean;
  disabled?: boolean;
}

export function Chip({
  label,
  icon,
  kind = 'button',
  selected = kind === 'remove',
  ...props
}: ChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const tone = selected ? 'onPrimaryContainer' : 'text';
  const chooses = kind === 'checkbox' || kind === 'radio';
  const leadingIcon = kind === 'checkbox' && selected ? 'check' : icon;

  return (
    <Touchable
      role={chooses ? kind : 'button'}
      aria-checked={chooses ? selected : undefined}
      aria-label={kind === 'remove' ? t('common.removeNamed', { name: label }) : label}
      style={styles.target}
      {...props}
    >
      <View
        style={[
          styles.chip,
          selected && styles.selected,
          selected && kind === 'radio' && styles.outlined,
        ]}
      >
        {leadingIcon && <Icon name={leadingIcon} size={18} tone={selected ? tone : 'muted'} />}
        <Text variant="label" tone={tone} numberOfLines={isLargeText ? 2 : 1} style={styles.label}>
          {label}
        </Text>
        {kind === 'remove' && <Icon name="close" size={18} tone={tone} />}
        {kind === 'menu' && <Icon name="expand-more" size={18} tone={tone} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  /** In a window wider than the column, wraps the chips instead of clipping them at its edge. */
  wrapsWhenWide?: boolean;
}

/** One line of chips that scrolls sideways, from edge to edge of the screen. */
export function ChipRow({
  wrapsWhenWide = false,
  children,
}: PropsWithChildren<ChipRowProps>): ReactNode {
  const styles = useStyles();
  const isWide = useWindowDimensions().width > COLUMN_WIDTH.readable;
  if (wrapsWhenWide && isWide)
    return <View style={[styles.group, styles.margins]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap over as many lines as they need. */
export function ChipGroup({ label, children }: PropsWithChildren<{ label?: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: (TOUCH_TARGET - CHIP_HEIGHT) / 2,
  },
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12.5,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.md,
    backgroundColor: colors.container,
  },
  selected: { backgroundColor: colors.primaryContainer },
  // A radio chip has no tick, and in the light theme its fill alone hardly differs.
  outlined: { borderColor: colors.primary },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  margins: { paddingHorizontal: space.md },
  row: { gap: space.sm, paddingHorizontal: space.md },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
