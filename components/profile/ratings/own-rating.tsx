import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Dialog, IconButton, Text } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useRemoveRating } from '@/hooks/ratings';
import { useOverlay } from '@/hooks/use-overlay';
import type { ProfileProps } from '../profile-props';
import { RateSheet } from './rate-sheet';
import { Stars } from './stars';

/** Rate, or edit and remove the rating that one gave. Across a block, it can only be removed. */
export function OwnRating({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useOverlay();
  const confirmation = useOverlay();
  const removal = useRemoveRating(profile.id);
  const { my_rating: given, blocked } = profile;

  function remove(): void {
    removal.mutate(undefined, { onSettled: confirmation.close });
  }

  return (
    <>
      {given && (
        <View style={styles.given}>
          <View style={styles.words}>
            <Text variant="label">{t('ratings.yours')}</Text>
            <Stars value={given.stars} size={20} />
          </View>
          {!blocked && <IconButton icon="edit" label={t('ratings.edit')} onPress={sheet.open} />}
          <IconButton
            icon="delete-outline"
            label={t('ratings.remove')}
            onPress={confirmation.open}
          />
        </View>
      )}
      {!given && !blocked && (
        <Button look="tonal" icon="star" label={t('ratings.rate')} onPress={sheet.open} />
      )}
      <RateSheet profile={profile} overlay={sheet} />
      <Dialog
        overlay={confirmation}
        title={t('ratings.removeTitle')}
        confirm={{ label: t('common.remove'), busy: removal.isPending, onPress: remove }}
        destructive
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  given: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.container,
  },
  words: { flex: 1, gap: 2 },
}));
