import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/constants/layout';

/** The large question that opens a form, with a sentence under it. */
export function FormIntro({ title, lead }: { title: string; lead: string }): ReactNode {
  return (
    <View style={styles.intro}>
      <Text variant="headline" role="heading">
        {title}
      </Text>
      <Text tone="muted">{lead}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.xs, paddingHorizontal: space.xs },
});
