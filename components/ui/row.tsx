import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '@/constants/layout';
import type { Tone } from '@/constants/themes';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { Text } from './text';
import { Touchable } from './touchable';

interface RowProps extends Pick<ViewProps, 'role' | 'aria-checked' | 'aria-label' | 'style'> {
  leading?: ReactNode;
  title: string;
  tone?: Tone;
  detail?: string;
  /** Part of the row, such as a chevron or a badge. */
  trailing?: ReactNode;
  /** A control of its own beside the row, such as a Follow button. */
  action?: ReactNode;
  onPress?: () => void;
}

export function Row({
  leading,
  title,
  tone,
  detail,
  trailing,
  action,
  onPress,
  style,
  ...access
}: RowProps): ReactNode {
  const maxLines = useIsLargeText() ? 6 : 3;
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant="subtitle" tone={tone} numberOfLines={maxLines}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" tone="muted" numberOfLines={maxLines}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content} {...access}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
