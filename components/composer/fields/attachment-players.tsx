import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineVideo } from '@/components/player/inline-video';
import { TrackRow } from '@/components/player/track-row';
import { radius, space } from '@/constants/layout';
import { useServices } from '@/contexts/services';
import { useAttachmentMedia } from '@/hooks/use-attachment-media';
import { usePostForm } from '@/hooks/use-post-form';
import { usePlayback } from '@/store/playback';
import { deepened, gradientOf } from '@/utils/colors';
import { getVideoFrame, type Attachment } from '@/utils/post-form';
import { DRAFT_POST_ID } from '@/utils/posts';
import type { Track } from '@/utils/tracks';
import { getGradientSeed } from '../kind-artwork';

/** Fixed, so that an upright video does not push the other fields off the screen. */
const VIDEO_ASPECT_RATIO = 16 / 9;

interface VideoAttachmentPlayerProps {
  attachment: Attachment;
  /** Among the draft's videos. The picture at the same index is its cover. */
  index: number;
}

export function VideoAttachmentPlayer({
  attachment,
  index,
}: VideoAttachmentPlayerProps): ReactNode {
  const covers = useWatch({ control: usePostForm().control, name: 'attachments.image' });
  const cover = covers[index] ?? getVideoFrame(attachment);
  const media = useAttachmentMedia(cover ? [attachment, cover] : [attachment]);
  const video = media.find((file) => file.type === 'video');
  if (!video) return null;

  return (
    <InlineVideo
      video={video}
      cover={media.find((file) => file.type === 'image')}
      aspectRatio={VIDEO_ASPECT_RATIO}
    />
  );
}

interface AudioAttachmentPlayerProps {
  attachment: Attachment;
  title: string;
}

/** Stops its audio on unmount, since a draft's files are deleted once it is sent or discarded. */
export function AudioAttachmentPlayer({
  attachment,
  title,
}: AudioAttachmentPlayerProps): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices();
  const [audio] = useAttachmentMedia([attachment]);
  const { id } = attachment;

  useEffect(
    () => () => {
      const { queue } = usePlayback.getState();
      const isQueued = queue.some((track) => track.id === id && track.postId === DRAFT_POST_ID);
      if (isQueued) player.stopAudio();
    },
    [id, player],
  );

  const track: Track = {
    id,
    postId: DRAFT_POST_ID,
    url: audio?.url ?? '',
    durationSeconds: attachment.duration_s ?? 0,
    title,
    artist: t('outbox.draft'),
    cover: null,
  };
  return (
    <View style={styles.audio}>
      <TrackRow track={track} queue={[track]} />
    </View>
  );
}

const styles = StyleSheet.create({
  audio: {
    paddingTop: space.sm,
    paddingBottom: 12,
    paddingLeft: 12,
    paddingRight: space.md,
    borderRadius: radius.lg,
    backgroundColor: deepened(gradientOf(getGradientSeed('audio'))[0]),
  },
});
