import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '@/components/ui';
import { FLOATING_SHADOW } from '@/constants/layout';
import type { Findings } from './use-findings';

const ICONS = { list: 'format-list-bulleted', map: 'map' } as const;

/** Leads from the list to the map, and back. */
export function ViewSwitch({ findings }: { findings: Findings }): ReactNode {
  const { t } = useTranslation();
  const other = findings.view === 'map' ? 'list' : 'map';
  return (
    <Button
      icon={ICONS[other]}
      label={t(`discover.views.${other}`)}
      onPress={() => {
        Keyboard.dismiss();
        findings.change({ view: other === 'map' ? other : undefined });
      }}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center', boxShadow: FLOATING_SHADOW },
});
