import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import concerts from '@/assets/tiles/concerts.webp';
import lessons from '@/assets/tiles/lessons.webp';
import { PictureTile } from './picture-tile';

const ENTRIES = [
  { name: 'concerts', picture: concerts },
  { name: 'lessons', picture: lessons },
] as const;

export function Entries(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {ENTRIES.map(({ name, picture }) => (
        <PictureTile
          key={name}
          picture={picture}
          label={t(`discover.${name}.title`)}
          detail={t(`discover.${name}.hint`)}
          onPress={() => router.push(`/${name}`)}
          style={styles.entry}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 12 },
  entry: { width: '50%', height: 148 },
});
