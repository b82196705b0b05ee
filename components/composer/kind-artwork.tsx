import type { PostKind } from '@tarima/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Artwork } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { radius } from '@/constants/layout';

export function KindArtwork({ kind }: { kind: PostKind }): ReactNode {
  return (
    <Artwork
      picture={null}
      size="small"
      seed={kind}
      icon={KIND_ICONS[kind]}
      iconSize={24}
      style={styles.square}
    />
  );
}

const styles = StyleSheet.create({
  square: { width: 48, height: 48, borderRadius: radius.md },
});
