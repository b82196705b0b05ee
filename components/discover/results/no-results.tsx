import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlankSlate, Section } from '@/components/ui';
import { space } from '@/constants/layout';
import type { Findings } from './use-findings';
import { WaysOut } from './ways-out';

export function NoResults({ findings }: { findings: Findings }): ReactNode {
  const { t } = useTranslation();
  const { firstPage, waysOut, leave } = findings;
  const canLoosen = waysOut.length > 0;
  const ways = canLoosen && (
    <View style={styles.ways}>
      <WaysOut ways={waysOut} />
    </View>
  );

  if (firstPage?.named.length) {
    return ways && <Section title={t('discover.empty.nothingElse')}>{ways}</Section>;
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
  ways: { gap: space.sm, paddingHorizontal: space.md },
});
