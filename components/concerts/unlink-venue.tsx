import type { Concert } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import { useMe } from '@/contexts/member';
import { useUnlinkVenue } from '@/hooks/concerts';
import type { Overlay } from '@/hooks/use-overlay';

export function useIsVenueOwner(concert: Concert | null): boolean {
  return useMe().profiles.some(({ id }) => id === concert?.venue_profile_id);
}

interface UnlinkVenueDialogProps {
  postId: string;
  overlay: Overlay;
}

export function UnlinkVenueDialog({ postId, overlay }: UnlinkVenueDialogProps): ReactNode {
  const { t } = useTranslation();
  const unlink = useUnlinkVenue(postId);

  function confirmUnlink(): void {
    overlay.close();
    unlink.mutate();
  }

  return (
    <Dialog
      destructive
      overlay={overlay}
      title={t('concerts.unlink.title')}
      message={t('concerts.unlink.hint')}
      cancelLabel={t('concerts.keep')}
      confirm={{ label: t('common.remove'), onPress: confirmUnlink }}
    />
  );
}
