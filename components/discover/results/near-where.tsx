import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate, ScreenScroll } from '@/components/ui';
import { without } from '@/utils/params';
import { NearChip } from '../near-chip';
import type { Findings } from './use-findings';

/** For a link with a distance and nowhere to count it from, or with a town that is not listed. */
export function NearWhere({ findings: { device, change } }: { findings: Findings }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenScroll>
      <BlankSlate
        icon="not-listed-location"
        title={t('discover.nowhere.title')}
        hint={t('discover.nowhere.hint')}
        action={{
          label: t('discover.nowhere.anywhere'),
          onPress: () => change(without(['radius_km', 'near', 'town_id'])),
        }}
      >
        <NearChip near={undefined} device={device} onChange={change} />
      </BlankSlate>
    </ScreenScroll>
  );
}
