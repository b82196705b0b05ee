import { PRESET_REASONS } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon, Text, Touchable, type Action } from '@/components/ui';
import { useButtonLook, type ButtonLook } from '@/components/ui/button-looks';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles, useTheme } from '@/contexts/theme';
import { SUPPORTS_SHORTCUTS } from '@/hooks/use-shortcuts';
import { translucent } from '@/utils/colors';
import { formatReason } from '@/utils/reasons';
import { getReasonShortcutKey, SHORTCUT_KEYS, type VerdictControls } from './verdict-controls';

export const VERDICT_PANEL_WIDTH = 276;

/** The verdicts in a wide window, each beside its key. */
export function VerdictPanel({ controls }: { controls: VerdictControls }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const disabled = controls.isCoolingDown;

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <ShortcutButton
        look="filled"
        icon="check"
        label={t('admin.queue.approve')}
        shortcutKey={SHORTCUT_KEYS.approve}
        disabled={disabled}
        onPress={controls.approve}
      />
      <ShortcutButton
        look="danger"
        icon="close"
        label={t('admin.queue.reject')}
        shortcutKey={SHORTCUT_KEYS.reject}
        disabled={disabled}
        onPress={controls.openRejectionPrompt}
      />
      <View role="group" aria-label={t('admin.queue.rejectAs')} style={styles.group}>
        <Text variant="caption" tone="error" style={styles.groupTitle}>
          {t('admin.queue.rejectAs')}
        </Text>
        {PRESET_REASONS.map((reason) => (
          <ShortcutButton
            key={reason}
            label={formatReason(reason, t)}
            shortcutKey={getReasonShortcutKey(reason)}
            disabled={disabled}
            onPress={() => controls.reject(reason)}
          />
        ))}
      </View>
      <View style={styles.group}>
        <ShortcutButton
          label={t('admin.queue.next')}
          shortcutKey={SHORTCUT_KEYS.next}
          disabled={!controls.hasNext}
          onPress={controls.selectNext}
        />
        <ShortcutButton
          label={t('admin.queue.previous')}
          shortcutKey={SHORTCUT_KEYS.previous}
          disabled={!controls.hasPrevious}
          onPress={controls.selectPrevious}
        />
      </View>
    </ScrollView>
  );
}

interface ShortcutButtonProps extends Action {
  shortcutKey: string;
  look?: ButtonLook;
  disabled: boolean;
}

function ShortcutButton({
  label,
  icon,
  shortcutKey,
  look = 'plain',
  ...touchable
}: ShortcutButtonProps): ReactNode {
  const styles = useStyles();
  const { tone, surface } = useButtonLook(look);
  const borderColor = translucent(useTheme().colors[tone], 0.35);
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, icon && styles.mainButton, surface]}
      {...touchable}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
      {SUPPORTS_SHORTCUTS && (
        <Text variant="caption" tone={tone} centered style={[styles.keyCap, { borderColor }]}>
          {shortcutKey.toUpperCase()}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { flexGrow: 0, width: VERDICT_PANEL_WIDTH },
  // The padding keeps focus rings inside the scroll view, which clips.
  content: { gap: space.sm, padding: space.xs, paddingRight: space.md, paddingBottom: space.md },
  group: {
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    backgroundColor: colors.containerLow,
  },
  groupTitle: { paddingHorizontal: space.md, paddingTop: 12, paddingBottom: space.xs },
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
  },
  mainButton: { minHeight: 52 },
  label: { flex: 1 },
  keyCap: { minWidth: 24, paddingVertical: 3, borderWidth: 1, borderRadius: 6 },
}));
