import { factsOf, SECTIONS, termName, type Fact } from '@tarima/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useFontScale } from '@/hooks/use-font-scale';
import { useLanguage } from '@/hooks/use-language';
import { CardSection } from './card-section';
import type { ProfileProps } from './profile-props';

/** A longer answer gets a whole line. */
const MAX_HALF_ROW_LENGTH = 13;
const MIN_HALF_ROW_WIDTH = 120;

/** The answers to the type's own fields, in the sections of its form. */
export function Facts({ profile }: ProfileProps): ReactNode {
  const language = useLanguage();
  const facts = factsOf(profile, language);
  return SECTIONS.map(({ key, label }) => {
    const inSection = facts.filter(({ section }) => section === key);
    if (inSection.length === 0) return null;
    return (
      <CardSection key={key} title={termName(label, language)} style={styles.facts}>
        {inSection.map((fact) => (
          <OneFact key={fact.key} fact={fact} />
        ))}
      </CardSection>
    );
  });
}

function OneFact({ fact }: { fact: Fact }): ReactNode {
  const language = useLanguage();
  const minWidth = MIN_HALF_ROW_WIDTH * useFontScale();
  const width = fact.text.length > MAX_HALF_ROW_LENGTH ? '100%' : '50%';
  return (
    <View accessible style={[styles.fact, { width, minWidth }]}>
      <Icon name={fact.icon} size={22} tone={fact.value === false ? 'outline' : 'primary'} />
      <View style={styles.words}>
        <Text variant="caption" weight="regular" tone="muted">
          {termName(fact.label, language)}
        </Text>
        <Text variant={fact.kind === 'text' ? 'body' : 'subtitle'}>{fact.text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.sm },
  fact: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: space.sm },
  words: { flex: 1 },
});
