import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { useFontScale } from '@/hooks/use-font-scale';
import type { Action } from './button';
import { useButtonLook } from './button-looks';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface NoticeProps {
  icon: IconName;
  message: string;
  look?: 'neutral' | 'tonal' | 'danger';
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** When the icon and the message would be narrower than this, the action wraps under them. */
const MIN_BODY_WIDTH = 184;

/** A banner within a screen: something to know and, at most, one thing to do about it. */
export function Notice({ icon, message, look = 'neutral', action, style }: NoticeProps): ReactNode {
  const { tone, surface } = useButtonLook(look);
  const fontScale = useFontScale();
  return (
    <View
      role={look === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, surface, style]}
    >
      <View style={[styles.body, { flexBasis: MIN_BODY_WIDTH * fontScale }]}>
        <Icon name={icon} size={22} tone={tone} />
        <Text variant="detail" tone={tone} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" weight="bold" tone={look === 'neutral' ? 'primary' : tone} centered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.lg,
  },
  body: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { flex: 1, minWidth: 0, paddingVertical: space.xs },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
});
