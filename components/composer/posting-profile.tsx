import type { Profile } from '@tarima/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, ChoiceSheet, Icon, Text, Touchable } from '@/components/ui';
import { space, TOUCH_TARGET } from '@/constants/layout';
import { useActingProfile, useMe } from '@/contexts/member';
import { useFormats } from '@/hooks/use-formats';
import { useOverlay } from '@/hooks/use-overlay';
import { usePostForm, type PostForm } from '@/hooks/use-post-form';
import { changePostingProfile } from '@/utils/post-form-defaults';

/** The draft's profile, or the acting one if that has been removed since. */
export function usePostingProfile({ control }: PostForm): Profile {
  const profileId = useWatch({ control, name: 'profile_id' });
  const actingProfile = useActingProfile();
  return useMe().profiles.find(({ id }) => id === profileId) ?? actingProfile;
}

interface PostingProfileProps {
  profile: Profile;
  isFixed: boolean;
}

/** The post's author, with a choice among the member's profiles. `children` end the row. */
export function PostingProfile({
  profile,
  isFixed,
  children,
}: PropsWithChildren<PostingProfileProps>): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const form = usePostForm();
  const { profiles } = useMe();
  const sheet = useOverlay();
  const hasChoice = !isFixed && profiles.length > 1;
  const label = t('composer.postingAs');

  function chooseProfile(profileId: string): void {
    const chosen = profiles.find(({ id }) => id === profileId);
    if (chosen) form.reset(changePostingProfile(form.getValues(), profile, chosen));
  }

  const author = (
    <>
      <Avatar profile={profile} size={TOUCH_TARGET} />
      <View style={styles.text}>
        <Text variant="caption" weight="regular" tone="muted" numberOfLines={1}>
          {label}
        </Text>
        <View style={styles.name}>
          <Text variant="subtitle" numberOfLines={1} style={styles.text}>
            {profile.display_name}
          </Text>
          {hasChoice && <Icon name="expand-more" size={20} tone="muted" />}
        </View>
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {hasChoice ? (
        <Touchable
          aria-label={`${label}: ${profile.display_name}`}
          onPress={sheet.open}
          style={styles.author}
        >
          {author}
        </Touchable>
      ) : (
        <View style={styles.author}>{author}</View>
      )}
      {children}
      <ChoiceSheet
        overlay={sheet}
        title={label}
        choices={profiles.map((option) => ({
          value: option.id,
          label: option.display_name,
          detail: formats.type(option.type),
          leading: <Avatar profile={option} />,
        }))}
        chosen={profile.id}
        onChoose={chooseProfile}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  author: { flexGrow: 1, flexBasis: 156, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flexShrink: 1 },
  name: { flexDirection: 'row', alignItems: 'center' },
});
