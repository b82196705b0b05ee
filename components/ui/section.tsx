import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { Button, type Action } from './button';
import { Text } from './text';

interface SectionProps {
  title: string;
  /** A quiet button at the title's end, such as "See all". */
  action?: Action;
}

/** A titled part of a screen. The title has the screen's margins; the children bring their own. */
export function Section({ title, action, children }: PropsWithChildren<SectionProps>): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <View style={isLargeText ? styles.stackedHead : styles.head}>
        <Text variant="section" role="heading" aria-level={2} style={!isLargeText && styles.title}>
          {title}
        </Text>
        {action && <Button look="text" style={isLargeText && styles.stackedAction} {...action} />}
      </View>
      {children}
    </View>
  );
}

/** A section whose children stand in a row that scrolls sideways. */
export function Shelf({ children, ...section }: PropsWithChildren<SectionProps>): ReactNode {
  return (
    <Section {...section}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.shelf}
      >
        {children}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs, marginTop: space.md },
  head: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  title: { flex: 1 },
  stackedHead: { paddingHorizontal: space.md },
  stackedAction: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  shelf: { gap: 12, paddingHorizontal: space.md },
});
