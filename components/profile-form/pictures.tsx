import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-font-scale';
import type { ProfileUploads } from '@/hooks/use-profile-form';
import { Gallery } from './gallery';
import { PICTURE_HEIGHT, SinglePicture } from './single-picture';

export function Pictures({
  uploads,
  hasGallery,
}: {
  uploads: ProfileUploads;
  hasGallery: boolean;
}): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <>
      <View style={isLargeText ? styles.stack : styles.pair}>
        <SinglePicture slot="avatar_id" uploads={uploads} style={styles.avatar} />
        <SinglePicture slot="cover_id" uploads={uploads} style={!isLargeText && styles.cover} />
      </View>
      {hasGallery && <Gallery uploads={uploads} />}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  stack: { gap: space.md },
  avatar: { width: PICTURE_HEIGHT },
  cover: { flex: 1 },
});
