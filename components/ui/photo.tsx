import { pictureUrl, type Picture, type PictureSize } from '@tarima/contract';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useCachedImage } from '@/hooks/use-cached-image';

interface PhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  picture: Picture;
  /** `small` for rows and thumbnails, `medium` for cards and covers, `full` for the viewer. */
  size: PictureSize;
  /** Leave out where the text beside the picture already says it. */
  label?: string;
}

export function Photo({ picture, size, label = '', style, ...props }: PhotoProps): ReactNode {
  const fills = props.contentFit !== 'contain';
  // A signed URL changes, and is empty in restored data, so the cache goes by id.
  const cacheKey = `${picture.id}/${size}`;
  const cachedImage = useCachedImage(picture.url ? null : cacheKey);
  return (
    <Image
      source={picture.url ? { uri: pictureUrl(picture, size), cacheKey } : cachedImage}
      placeholder={picture.thumbhash ? { thumbhash: picture.thumbhash } : null}
      placeholderContentFit={props.contentFit ?? 'cover'}
      recyclingKey={picture.id}
      accessibilityLabel={label}
      style={[fills && { backgroundColor: picture.color }, style]}
      {...props}
    />
  );
}
