import { POST_KINDS, type PostKind } from '@tarima/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Artwork } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { radius } from '@/constants/layout';

/** The ten digits select ten different gradients, which the names of the kinds would not. */
export function getGradientSeed(kind: PostKind): string {
  return String(POST_KINDS.indexOf(kind));
}

export function KindArtwork({ kind }: { kind: PostKind }): ReactNode {
  return (
    <Artwork
      picture={null}
      size="small"
      seed={getGradientSeed(kind)}
      icon={KIND_ICONS[kind]}
      iconSize={24}
      style={styles.square}
    />
  );
}

const styles = StyleSheet.create({
  square: { width: 48, height: 48, borderRadius: radius.md },
});
