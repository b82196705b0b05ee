import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TownSheet } from '@/components/form/town-sheet';
import { Chip, Menu } from '@/components/ui';
import { useActingProfile } from '@/contexts/member';
import type { DevicePosition } from '@/hooks/location';
import { useTownName } from '@/hooks/towns';
import { useOverlay } from '@/hooks/use-overlay';

interface NearChipProps {
  near: number | undefined;
  device: DevicePosition;
  onChange: (changes: { near: number | undefined }) => void;
  selected?: boolean;
}

/** Says where distances count from, and changes it: the device, or a town. */
export function NearChip({ near, device, onChange, selected }: NearChipProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const home = useActingProfile().town;
  const town = useTownName(near);

  function label(): string {
    if (near !== undefined) return t('discover.near.town', { town });
    if (device.position) return t('discover.near.me');
    return t(device.isLocating ? 'discover.near.locating' : 'discover.near.choose');
  }

  function followDevice(): void {
    onChange({ near: undefined });
    device.enable();
  }

  return (
    <>
      <Chip
        kind="menu"
        icon={near === undefined && device.position ? 'near-me' : 'place'}
        label={label()}
        selected={selected}
        onPress={sheet.open}
      />
      <TownSheet
        listedOnly
        overlay={sheet}
        title={t('discover.near.title')}
        onChoose={(choice) => onChange({ near: choice.town?.id })}
      >
        <Menu
          overlay={sheet}
          actions={[
            { icon: 'my-location', label: t('discover.near.device'), onPress: followDevice },
            home !== null && {
              icon: 'home',
              label: home.name,
              detail: t('discover.near.home'),
              onPress: () => onChange({ near: home.id }),
            },
            near !== undefined &&
              !device.position && {
                icon: 'public',
                label: t('discover.near.anywhere'),
                onPress: () => onChange({ near: undefined }),
              },
          ]}
        />
      </TownSheet>
    </>
  );
}
