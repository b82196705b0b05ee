import type { ResultsPage } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Icon, Row, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useFormats } from '@/hooks/use-formats';
import { openResult } from '../found-card';

/** So many cards are in sight above the keyboard, and need no second offer. */
const IN_SIGHT = 2;

interface NamedResultsProps {
  page: ResultsPage;
  onOpen: () => void;
}

/** The profiles whose name was typed, however far away and whatever the filters. */
export function NamedResults({ page, onOpen }: NamedResultsProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const inSight = page.items.slice(0, Math.max(IN_SIGHT, page.named.length)).map(({ id }) => id);
  const named = page.named.filter(({ id }) => !inSight.includes(id));
  if (named.length === 0) return null;

  return (
    <Card role="group" aria-label={t('discover.named')} style={styles.card}>
      <Text variant="caption" tone="muted" style={styles.title}>
        {t('discover.named')}
      </Text>
      {named.map((result) => (
        <Row
          key={result.id}
          leading={<Avatar profile={result} size={44} />}
          title={result.display_name}
          detail={formats.describeProfile(result)}
          trailing={<Icon name="chevron-right" tone="muted" />}
          onPress={() => openResult(result, onOpen)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingTop: 12, paddingBottom: space.xs },
  title: { paddingHorizontal: space.md },
});
