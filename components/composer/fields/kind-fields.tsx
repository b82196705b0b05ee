import type { PostKind } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Draft } from '@/utils/draft';
import { BodyField } from './body-field';
import { ConcertFields } from './concert-fields';
import { LessonFields } from './lesson-fields';
import { LinkFields, PlaylistFields } from './link-fields';
import { ListingFields } from './listing-fields';
import { OfferFields } from './offer-fields';
import { PictureField } from './picture-field';
import { RecordingField } from './recording-field';

/** The form of each kind, with what the kind is about first. */
export function KindFields({ kind, draft }: { kind: PostKind; draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const caption = <BodyField kind={kind} label={t('composer.body.caption')} />;
  const description = <BodyField kind={kind} label={t('composer.body.description')} />;
  const cover = <PictureField draft={draft} purpose="cover" />;

  switch (kind) {
    case 'photo':
      return (
        <>
          <PictureField draft={draft} purpose="photos" />
          {caption}
        </>
      );
    case 'video':
    case 'audio':
      return (
        <>
          <RecordingField draft={draft} type={kind} />
          {caption}
          {cover}
        </>
      );
    case 'text':
      return <BodyField kind={kind} label={t('composer.body.text')} />;
    case 'link':
      return (
        <>
          <LinkFields index={0} />
          {caption}
          {cover}
        </>
      );
    case 'playlist':
      return (
        <>
          <PlaylistFields />
          {caption}
          {cover}
        </>
      );
    case 'offer':
    case 'lesson':
      return (
        <>
          {kind === 'offer' ? <OfferFields /> : <LessonFields />}
          {description}
          <PictureField draft={draft} purpose="optionalPhotos" />
        </>
      );
    case 'concert':
      return (
        <>
          <PictureField draft={draft} purpose="poster" />
          <ConcertFields />
          {description}
        </>
      );
    case 'marketplace':
      return (
        <>
          <PictureField draft={draft} purpose="photos" />
          <ListingFields />
          {description}
        </>
      );
  }
}
