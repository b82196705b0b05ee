import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOwnActions } from '@/components/profile/use-own-actions';
import { BlankSlate, Section, Text } from '@/components/ui';
import { TYPE_ICONS } from '@/constants/icons';
import { space } from '@/constants/layout';
import { useActingProfile } from '@/contexts/member';
import { asksSomething } from '@/utils/search';
import type { Findings } from './use-findings';
import { WaysOut } from './ways-out';

export function NoResults({ findings }: { findings: Findings }): ReactNode {
  const { t } = useTranslation();
  const { addType } = useOwnActions(useActingProfile());
  const { firstPage, waysOut, leave } = findings;
  const { type, ...otherParams } = findings.wish;
  const canLoosen = waysOut.length > 0;
  const ways = canLoosen && (
    <View style={styles.ways}>
      <WaysOut ways={waysOut} />
    </View>
  );

  if (type && !asksSomething(otherParams) && !findings.search.bounds) {
    return (
      <BlankSlate
        icon={TYPE_ICONS[type]}
        title={t('discover.empty.noneYet')}
        hint={t('discover.empty.noneYetHint')}
        action={addType || undefined}
      />
    );
  }
  if (firstPage?.named.length) {
    return (
      <Section title={t('discover.empty.nothingElse')}>
        {ways || (
          <Text variant="detail" tone="muted" style={styles.hint}>
            {t('discover.empty.hint')}
          </Text>
        )}
      </Section>
    );
  }
  return (
    <>
      <BlankSlate
        icon="search-off"
        title={t('discover.empty.title')}
        hint={t(canLoosen ? 'discover.empty.loosen' : 'discover.empty.hint')}
        action={canLoosen ? undefined : { label: t('discover.empty.startOver'), onPress: leave }}
      />
      {ways}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.md },
  ways: { gap: space.sm, paddingHorizontal: space.md },
});
