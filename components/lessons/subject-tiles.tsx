import { nameIn, SUBJECTS } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Artwork, ChipRow, Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { useLanguage } from '@/hooks/use-language';
import { POPULAR_SUBJECTS } from '@/utils/subjects';

/** Shortcuts to the subject filter. */
export function SubjectTiles({ onSelect }: { onSelect: (subject: string) => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View role="group" aria-label={t('lessons.popular')} style={styles.row}>
      <ChipRow>
        {POPULAR_SUBJECTS.map(({ id, icon }) => (
          <Touchable key={id} onPress={() => onSelect(id)} style={styles.tile}>
            <Artwork
              picture={null}
              size="small"
              seed={id}
              icon={icon}
              iconSize={36}
              style={styles.artwork}
            />
            <Text variant="caption">{nameIn(SUBJECTS, id, language)}</Text>
          </Touchable>
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.sm, paddingBottom: 12 },
  tile: { alignItems: 'center', gap: 6 },
  artwork: { minWidth: 76, height: 72, alignSelf: 'stretch', borderRadius: radius.lg },
});
