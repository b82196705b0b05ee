import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { space } from '@/constants/layout';

interface PictureBadgeProps {
  icon?: IconName;
  isRefused?: boolean;
}

/** In the corner of a form's picture: shows that it opens a menu, or that it was refused. */
export function PictureBadge({
  icon = 'more-horiz',
  isRefused = false,
}: PictureBadgeProps): ReactNode {
  return (
    <View style={styles.corner}>
      <IconDisc
        icon={isRefused ? 'error-outline' : icon}
        look={isRefused ? 'danger' : 'onArtwork'}
        size={32}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: space.sm, bottom: space.sm },
});
