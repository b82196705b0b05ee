import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Card, Section } from '@/components/ui';
import { space } from '@/constants/layout';

type CardSectionProps = ComponentProps<typeof Section> & { style?: StyleProp<ViewStyle> };

/** A section that is one card. */
export function CardSection({ style, children, ...section }: CardSectionProps): ReactNode {
  return (
    <Section {...section}>
      <Card style={[styles.card, style]}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.md, overflow: 'hidden' },
});
