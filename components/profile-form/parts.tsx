import {
  isPlace,
  MAX_TAGS,
  PROFILE_LIMITS,
  sectionsOf,
  TAGS,
  termName,
  type FormSection,
  type ProfileType,
} from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bind } from '@/components/form/bind';
import { TermChips } from '@/components/form/term-chips';
import { TextField } from '@/components/form/text-field';
import type { IconName } from '@/constants/icons';
import { useLanguage } from '@/hooks/use-language';
import { useEnclosingForm, type ProfileUploads } from '@/hooks/use-profile-form';
import type { profileForm } from '@/locales/en';
import { AddressField } from './essentials';
import { Pictures } from './pictures';
import { PinEditor } from './pin-editor';
import { Question } from './question';
import { RoomList } from './room-list';
import { SwitchField } from './switch-field';

/** One folded part of a profile's form. */
export interface Part {
  title: string;
  icon: IconName;
  fields: { path: string; label: string }[];
  content: ReactNode;
}

type CommonField = keyof typeof profileForm.fields;

/** The parts that every type has, then those that the field table gives this one. */
export function useParts(type: ProfileType, uploads: ProfileUploads): Part[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const place = isPlace(type);
  const common = (...paths: (CommonField | false)[]): Part['fields'] =>
    paths.flatMap((path) => (path ? { path, label: t(`profileForm.fields.${path}`) } : []));

  const fromTable = sectionsOf(type).map((section) => ({
    title: termName(section.label, language),
    icon: section.icon,
    fields: [
      ...section.fields.map(({ key, label }) => ({
        path: `details.${key}`,
        label: termName(label, language),
      })),
      ...common(section.key === 'contact' && 'contact_in_app'),
    ],
    content: <TableSection section={section} />,
  }));
  return [
    {
      title: t('profileForm.parts.pictures'),
      icon: 'photo-camera',
      fields: common('avatar_id', 'cover_id', place && 'photo_ids'),
      content: <Pictures uploads={uploads} hasGallery={place} />,
    },
    {
      title: t('profileForm.parts.about'),
      icon: 'notes',
      fields: common('bio', 'tags'),
      content: <About />,
    },
    {
      title: t('profileForm.parts.location'),
      icon: 'place',
      fields: common('lat', !place && 'address'),
      content: <Location type={type} />,
    },
    ...fromTable,
  ];
}

function About(): ReactNode {
  const { t } = useTranslation();
  const { control } = useEnclosingForm();
  return (
    <>
      <TextField
        control={control}
        name="bio"
        label={t('profileForm.fields.bio')}
        limit={PROFILE_LIMITS.bio.max}
        multiline
      />
      <Bind control={control} name="tags">
        {(field) => (
          <TermChips
            {...field}
            label={t('profileForm.fields.tags')}
            hint={t('profileForm.tagsHint')}
            counter={{ used: field.value?.length ?? 0, limit: MAX_TAGS }}
            vocabulary={TAGS}
            ownWords
          />
        )}
      </Bind>
    </>
  );
}

function Location({ type }: { type: ProfileType }): ReactNode {
  const { t } = useTranslation();
  if (isPlace(type)) return <PinEditor type={type} />;
  return (
    <>
      <PinEditor type={type} />
      <AddressField />
      <SwitchField
        name="show_address"
        title={t('profileForm.showAddress')}
        detail={t('profileForm.showAddressHint')}
      />
    </>
  );
}

function TableSection({ section }: { section: FormSection }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {section.fields.map((asked) =>
        asked.kind === 'rooms' ? (
          <RoomList key={asked.key} max={asked.max} />
        ) : (
          <Question key={asked.key} asked={asked} name={`details.${asked.key}`} />
        ),
      )}
      {section.key === 'contact' && (
        <SwitchField
          name="contact_in_app"
          title={t('profileForm.fields.contact_in_app')}
          detail={t('profileForm.contactHint')}
        />
      )}
    </>
  );
}
