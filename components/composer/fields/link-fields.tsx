import { LINK_TITLE_LIMIT, PLAYLIST_LINKS } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LINK_INPUT } from '@/components/form/link-input';
import { TextField } from '@/components/form/text-field';
import { Button, Card, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { usePostForm } from '@/hooks/use-post-form';
import { ItemMenuButton } from './item-menu';

export function LinkFields({ index }: { index: number }): ReactNode {
  const { t } = useTranslation();
  const { control } = usePostForm();
  return (
    <>
      <TextField
        control={control}
        name={`links.${index}.url`}
        label={t('composer.link.url')}
        placeholder={t('composer.link.urlExample')}
        {...LINK_INPUT}
      />
      <TextField
        control={control}
        name={`links.${index}.title`}
        label={t('composer.link.title')}
        limit={LINK_TITLE_LIMIT.max}
      />
    </>
  );
}

export function PlaylistFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = usePostForm();
  const styles = useStyles();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'links' });
  const list = { count: fields.length, move, remove };
  return (
    <View style={styles.tracks}>
      {fields.map(({ id }, index) => {
        const name = t('composer.link.track', { number: index + 1 });
        return (
          <Card key={id} role="group" aria-label={name} style={styles.track}>
            <View style={styles.header}>
              <Text variant="section" style={styles.name}>
                {name}
              </Text>
              {list.count > 1 && <ItemMenuButton name={name} index={index} list={list} />}
            </View>
            <LinkFields index={index} />
          </Card>
        );
      })}
      {list.count < PLAYLIST_LINKS.max && (
        <Button
          look="tonal"
          icon="add"
          label={t('composer.link.addTrack')}
          onPress={() => append({ url: '', title: '' })}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tracks: { gap: space.sm },
  track: {
    gap: 12,
    padding: 12,
    paddingTop: space.xs,
    borderWidth: 1,
    borderColor: colors.containerHigh,
    backgroundColor: colors.background,
  },
  header: { minHeight: 48, flexDirection: 'row', alignItems: 'center', marginBottom: -12 },
  name: { flex: 1, paddingHorizontal: space.xs },
}));
