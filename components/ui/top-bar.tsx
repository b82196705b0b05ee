import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { goBack } from '@/services/navigation';
import { IconButton } from './icon-button';
import { Text } from './text';

interface TopBarProps {
  title?: string;
  /** `close` suits a task that one leaves, such as the Composer. */
  exit?: 'back' | 'close';
  onExit?: () => void;
}

/** The bar of a screen that was opened from another. Its children follow the title. */
export function TopBar({
  title,
  exit = 'back',
  onExit = goBack,
  children,
}: PropsWithChildren<TopBarProps>): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const icon = exit === 'back' ? 'arrow-back' : 'close';
  return (
    <View style={styles.bar}>
      <IconButton icon={icon} label={t(`common.${exit}`)} onPress={onExit} />
      {title ? (
        <Text
          variant="title"
          role="heading"
          numberOfLines={isLargeText ? 2 : 1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  title: { flex: 1 },
});
