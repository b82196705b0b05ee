import { nameIn, SUBJECTS, type Lesson } from '@tarima/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { useLanguage } from '@/hooks/use-language';
import { gradientOf } from '@/utils/colors';
import { getSubjectIcon } from '@/utils/subjects';
import { LessonLocation, LessonPrice } from './lesson-parts';

export function LessonBanner({ lesson }: { lesson: Lesson }): ReactNode {
  const language = useLanguage();
  const [lightColor, darkColor] = gradientOf(lesson.subject);
  return (
    // The text lies on the dark end of the gradient, for contrast.
    <LinearGradient
      colors={[darkColor, lightColor]}
      locations={[0.35, 1]}
      start={[0, 0]}
      end={[1, 0]}
      style={styles.banner}
    >
      <View style={styles.details}>
        <Text variant="title" tone="onArtwork">
          {nameIn(SUBJECTS, lesson.subject, language)}
        </Text>
        <LessonLocation lesson={lesson} tone="onArtwork" />
        <LessonPrice lesson={lesson} tone="onArtwork" />
      </View>
      <Icon name={getSubjectIcon(lesson.subject)} size={56} tone="onArtwork" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.lg,
  },
  details: { flex: 1, gap: 6 },
});
