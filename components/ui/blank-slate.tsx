import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { space } from '@/constants/layout';
import { Button, type Action } from './button';
import { IconDisc } from './icon-disc';
import { Text } from './text';

interface BlankSlateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
}

/** In a shorter window, the full size pushes the button below the fold. */
const MIN_FULL_SIZE_HEIGHT = 700;

/** What a screen says when it has nothing to show, with the one button that helps. */
export function BlankSlate({
  icon,
  title,
  hint,
  action,
  children,
}: PropsWithChildren<BlankSlateProps>): ReactNode {
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  return (
    <View style={[styles.slate, isCompact && styles.compact]}>
      <IconDisc icon={icon} look="tonal" size={isCompact ? 72 : 112} />
      <View style={styles.words}>
        <Text variant="title" centered>
          {title}
        </Text>
        {hint ? (
          <Text variant="detail" tone="muted" centered>
            {hint}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slate: {
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.xxl,
    paddingBottom: space.lg,
  },
  compact: { gap: space.md, paddingTop: space.md },
  words: { width: '100%', maxWidth: 340, gap: space.sm },
});
