import type { Picture, PictureSize } from '@tarima/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/constants/icons';
import { gradientOf } from '@/utils/colors';
import { Icon } from './icon';
import { Photo } from './photo';

interface ArtworkProps {
  picture: Picture | null | undefined;
  size: PictureSize;
  /** Without a picture, this picks the gradient that stands behind the icon. */
  seed: string;
  icon: IconName;
  iconSize: number;
  style?: StyleProp<ViewStyle>;
}

/** A picture or, where there is none, a gradient with an icon: never a grey box. */
export function Artwork({ picture, size, seed, icon, iconSize, style }: ArtworkProps): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      {picture ? (
        <Photo picture={picture} size={size} style={StyleSheet.absoluteFill} />
      ) : (
        <LinearGradient colors={gradientOf(seed)} start={[0, 0]} end={[1, 1]} style={styles.wash}>
          <Icon name={icon} size={iconSize} tone="onArtwork" />
        </LinearGradient>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  wash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
