import { mostHelpfulMissingField, termName } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, IconDisc, Row } from '@/components/ui';
import { space } from '@/constants/layout';
import { useLanguage } from '@/hooks/use-language';
import type { ProfileProps } from './profile-props';

/** Leads the owner to the one field that would most help the profile be found. */
export function MissingFieldHint({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const missing = profile.own && mostHelpfulMissingField(profile);
  if (!missing) return null;

  return (
    <Card style={styles.card}>
      <Row
        leading={<IconDisc icon={missing.icon} look="tonal" />}
        title={t('profile.missing', { field: termName(missing.label, language) })}
        detail={t('profile.missingHint')}
        trailing={<Icon name="chevron-right" tone="muted" />}
        onPress={() => router.push(`/profile/${profile.id}/edit?field=${missing.path}`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: space.md,
    marginHorizontal: space.md,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
  },
});
