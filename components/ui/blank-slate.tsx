import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** What a screen says when it has nothing to show, with the one button that helps. */
export function BlankSlate({
  icon,
  title,
  hint,
  action,
  children,
}: PropsWithChildren<BlankSlateProps>): ReactNode {
  return (
    <View style={styles.slate}>
      <IconDisc icon={icon} look="tonal" size={112} />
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
  words: { width: '100%', maxWidth: 340, gap: space.sm },
});
