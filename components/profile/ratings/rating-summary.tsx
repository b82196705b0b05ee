import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormats } from '@/hooks/use-formats';
import type { ProfileProps } from '../profile-props';
import { OwnRating } from './own-rating';
import { STARS, Stars } from './stars';

const BEST_FIRST = [...STARS].reverse();

/** The average, a bar for each star, and the way to give one's own rating. */
export function RatingSummary({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {profile.rating_count > 0 ? (
        <Figures profile={profile} />
      ) : (
        <View>
          <Text variant="subtitle">{t('ratings.none')}</Text>
          <Text variant="detail" tone="muted">
            {t(profile.own ? 'ratings.noneOwnHint' : 'ratings.noneHint')}
          </Text>
        </View>
      )}
      {!profile.own && <OwnRating profile={profile} />}
    </Card>
  );
}

function Figures({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const counted = (count: number): string =>
    t('ratings.count', { count, total: formats.number(count) });

  return (
    <View style={!isLargeText && styles.figures}>
      <View style={styles.average}>
        <Text variant="display">{formats.rating(profile.rating_avg)}</Text>
        <Stars value={profile.rating_avg} />
        <Text variant="caption" tone="muted">
          {counted(profile.rating_count)}
        </Text>
      </View>
      <View style={!isLargeText && styles.bars}>
        {BEST_FIRST.map((stars) => {
          const count = profile.star_counts[stars - 1] ?? 0;
          const label = `${t('ratings.stars', { count: stars, stars })}: ${counted(count)}`;
          return (
            <View key={stars} accessible role="img" aria-label={label} style={styles.bar}>
              <Text variant="caption" tone="muted" style={styles.digit}>
                {stars}
              </Text>
              <View style={styles.track}>
                <View
                  style={[styles.share, { width: `${(100 * count) / profile.rating_count}%` }]}
                />
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.md, marginHorizontal: space.md, marginBottom: space.sm },
  figures: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  average: { alignItems: 'center', gap: 2, paddingLeft: space.sm },
  bars: { flex: 1, gap: 2 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  digit: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 8, borderRadius: radius.full, backgroundColor: colors.containerHigh },
  share: { height: '100%', borderRadius: radius.full, backgroundColor: colors.star },
}));
