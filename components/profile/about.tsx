import { tagName } from '@tarima/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useLanguage } from '@/hooks/use-language';
import { TAGS_OVER_NAME } from './hero';
import type { ProfileProps } from './profile-props';
import { TagList } from './tag-list';

/** The bio, and the tags that found no room over the name. */
export function About({ profile }: ProfileProps): ReactNode {
  const language = useLanguage();
  const tags = profile.tags.slice(TAGS_OVER_NAME).map((tag) => tagName(tag, language));
  if (!profile.bio && tags.length === 0) return null;
  return (
    <View style={styles.about}>
      {profile.bio ? <Text selectable>{profile.bio}</Text> : null}
      <TagList names={tags} />
    </View>
  );
}

const styles = StyleSheet.create({
  about: { gap: 12, marginTop: space.lg, paddingHorizontal: space.md },
});
