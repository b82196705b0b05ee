import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { useDrafts } from '@/hooks/outbox';
import { DraftCard } from './draft-card';

/** The account's unsent drafts, newest first. */
export function OutboxList(): ReactNode {
  const { t } = useTranslation();
  const drafts = useDrafts();
  if (drafts.length === 0) return null;

  return (
    <View role="group" aria-label={t('outbox.title')} style={styles.list}>
      {[...drafts].reverse().map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, paddingHorizontal: space.md },
});
