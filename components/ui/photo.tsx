import { pictureUrl, type Picture, type PictureSize } from '@tarima/contract';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

interface PhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  picture: Picture;
  /** `small` for rows and thumbnails, `medium` for cards and covers, `full` for the viewer. */
  size: PictureSize;
  /** Leave out where the text beside the picture already says it. */
  label?: string;
}

export function Photo({ picture, size, label = '', style, ...props }: PhotoProps): ReactNode {
  const fills = props.contentFit !== 'contain';
  return (
    <Image
      // A signed address changes, so the cache goes by id.
      source={{ uri: pictureUrl(picture, size), cacheKey: `${picture.id}/${size}` }}
      placeholder={{ thumbhash: picture.thumbhash }}
      placeholderContentFit={props.contentFit ?? 'cover'}
      recyclingKey={picture.id}
      accessibilityLabel={label}
      style={[fills && { backgroundColor: picture.color }, style]}
      {...props}
    />
  );
}
