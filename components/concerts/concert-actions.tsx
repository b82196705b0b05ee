import { isConcertPast, type Concert } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, Chip, ChipGroup, Dialog } from '@/components/ui';
import { TYPE_ICONS } from '@/constants/icons';
import { space } from '@/constants/layout';
import { useAddToCalendar, useSetConcertCancelled } from '@/hooks/concerts';
import { useMinute } from '@/hooks/use-minute';
import { useOverlay } from '@/hooks/use-overlay';
import { openLink } from '@/services/open-link';
import { mapsLink } from '@/utils/maps-link';
import { UnlinkVenueDialog, useIsVenueOwner } from './unlink-venue';

interface ConcertProps {
  postId: string;
  concert: Concert;
}

export function ConcertActions({
  postId,
  concert,
  isAuthor,
}: ConcertProps & { isAuthor: boolean }): ReactNode {
  const { t } = useTranslation();
  const isPast = isConcertPast(concert, useMinute());
  return (
    <View style={styles.actions}>
      {!isPast && !concert.cancelled && <AttendButtons postId={postId} concert={concert} />}
      <ChipGroup>
        <VenueChips postId={postId} concert={concert} />
        {isAuthor && (
          <Chip
            icon="event-repeat"
            label={t('concerts.newDate')}
            onPress={() => router.push(`/compose?copy=${postId}`)}
          />
        )}
        {isAuthor && !isPast && <CancellationChip postId={postId} concert={concert} />}
      </ChipGroup>
    </View>
  );
}

function AttendButtons({ postId, concert: { ticket_url } }: ConcertProps): ReactNode {
  const { t } = useTranslation();
  const addToCalendar = useAddToCalendar(postId);
  return (
    <View style={styles.buttons}>
      {ticket_url !== null && (
        <Button
          role="link"
          icon="confirmation-number"
          label={t('concerts.tickets')}
          onPress={() => openLink(ticket_url)}
          style={styles.button}
        />
      )}
      <Button
        look={ticket_url === null ? 'filled' : 'tonal'}
        icon="edit-calendar"
        label={t('concerts.addToCalendar')}
        busy={addToCalendar.isPending}
        onPress={() => addToCalendar.mutate()}
        style={styles.button}
      />
    </View>
  );
}

function VenueChips({ postId, concert }: ConcertProps): ReactNode {
  const { t } = useTranslation();
  const isVenueOwner = useIsVenueOwner(concert);
  const unlinkDialog = useOverlay();
  const venue = { ...concert, display_name: concert.venue_name, approximate: false };
  return (
    <>
      <Chip
        icon="map"
        label={t('concerts.directions')}
        onPress={() => openLink(mapsLink(venue, Platform.OS))}
      />
      {concert.venue_profile_id !== null && (
        <Chip
          icon={TYPE_ICONS.venue}
          label={t('concerts.venueProfile')}
          onPress={() => router.push(`/profile/${concert.venue_profile_id}`)}
        />
      )}
      {isVenueOwner && (
        <Chip icon="link-off" label={t('concerts.unlink.action')} onPress={unlinkDialog.open} />
      )}
      <UnlinkVenueDialog postId={postId} overlay={unlinkDialog} />
    </>
  );
}

function CancellationChip({ postId, concert }: ConcertProps): ReactNode {
  const { t } = useTranslation();
  const dialog = useOverlay();
  const setCancelled = useSetConcertCancelled(postId).mutate;

  function confirmCancellation(): void {
    dialog.close();
    setCancelled(true);
  }

  return (
    <>
      {concert.cancelled ? (
        <Chip icon="undo" label={t('concerts.reinstate')} onPress={() => setCancelled(false)} />
      ) : (
        <Chip icon="event-busy" label={t('concerts.cancel.action')} onPress={dialog.open} />
      )}
      <Dialog
        destructive
        overlay={dialog}
        title={t('concerts.cancel.title')}
        message={t('concerts.cancel.hint')}
        cancelLabel={t('concerts.keep')}
        confirm={{ label: t('concerts.cancel.action'), onPress: confirmCancellation }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm, marginTop: space.md, paddingHorizontal: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
