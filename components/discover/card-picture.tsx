import { isPlace, type PictureSize, type ProfileCard } from '@tarima/contract';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Artwork } from '@/components/ui';
import { TYPE_ICONS } from '@/constants/icons';

interface CardPictureProps {
  profile: Pick<ProfileCard, 'id' | 'type' | 'avatar' | 'cover'>;
  size: PictureSize;
  style: StyleProp<ViewStyle>;
}

/** A place is known by its rooms, and anyone else by their face or their logo. */
export function CardPicture({ profile, ...frame }: CardPictureProps): ReactNode {
  const { id, type, avatar, cover } = profile;
  const picture = isPlace(type) ? (cover ?? avatar) : (avatar ?? cover);
  return <Artwork picture={picture} seed={id} icon={TYPE_ICONS[type]} iconSize={40} {...frame} />;
}
