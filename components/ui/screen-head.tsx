import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { Text } from './text';

interface ScreenHeadProps {
  /** The small muted line over the title. */
  lead?: string;
  title: string;
}

/** The large head of a main screen. Its children are the round buttons on the right. */
export function ScreenHead({
  lead,
  title,
  children,
}: PropsWithChildren<ScreenHeadProps>): ReactNode {
  return (
    <View style={styles.head}>
      <View style={styles.words}>
        {lead ? (
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {lead}
          </Text>
        ) : null}
        <Text variant="headline" role="heading" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  words: { flex: 1 },
});
