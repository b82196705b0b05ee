import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, ProgressBar } from '@/components/ui';
import { space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import type { PictureUpload } from '@/hooks/use-picture-uploads';
import type { PictureSlot, ProfileUploads } from '@/hooks/use-profile-form';

interface UnfinishedPictureProps {
  upload: PictureUpload<PictureSlot>;
  uploads: ProfileUploads;
}

/** Fills a picture's frame while it is sent: its progress, and the ways to stop or try again. */
export function UnfinishedPicture({ upload, uploads }: UnfinishedPictureProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Image
        source={upload.file.uri}
        accessibilityLabel=""
        style={[StyleSheet.absoluteFill, styles.faded]}
      />
      {upload.error && (
        <IconButton
          look="danger"
          icon="refresh"
          label={t('profileForm.pictures.retry')}
          onPress={() => uploads.retry(upload)}
        />
      )}
      <IconButton
        look="onArtwork"
        icon="close"
        label={t('profileForm.pictures.cancel')}
        onPress={() => uploads.drop(upload)}
      />
      {!upload.error && (
        <View style={styles.progress}>
          <ProgressBar label={t('profileForm.pictures.sending')} progress={upload.progress} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.container,
  },
  faded: { opacity: 0.5 },
  progress: { position: 'absolute', right: 12, bottom: space.sm, left: 12 },
}));
