import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '@/components/ui';
import { space } from '@/constants/layout';

/** In the corner of a form's picture: shows that it opens a menu, or that it was refused. */
export function PictureBadge({ isRefused }: { isRefused: boolean }): ReactNode {
  return (
    <View style={styles.corner}>
      <IconDisc
        icon={isRefused ? 'error-outline' : 'more-horiz'}
        look={isRefused ? 'danger' : 'onArtwork'}
        size={32}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: space.sm, bottom: space.sm },
});
