import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import type { DevicePosition } from '@/hooks/location';

/** Says why results are not nearest first, with the one thing that would change it. */
export function LocationBanner({ device }: { device: DevicePosition }): ReactNode {
  const { t } = useTranslation();
  const { obstacle, leadsToSettings, isLocating, enable } = device;
  if (!obstacle) return null;
  if (isLocating) return <Notice icon="my-location" message={t('discover.near.locating')} />;

  const isLost = obstacle === 'no_fix';
  const remedy = isLost ? 'common.retry' : 'discover.location.enable';
  return (
    <Notice
      icon="location-off"
      message={t(isLost ? 'location.no_fix' : 'discover.location.banner')}
      action={{ label: t(leadsToSettings ? 'controls.openSettings' : remedy), onPress: enable }}
    />
  );
}
