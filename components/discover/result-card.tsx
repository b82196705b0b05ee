import { cardFacts, isPlace, type ProfileCard } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { RatingLine, Tag, Text, Touchable } from '@/components/ui';
import { FLOATING_SHADOW, radius, SMALL_PHONE_WIDTH, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormats } from '@/hooks/use-formats';
import { useLanguage } from '@/hooks/use-language';
import { dotted } from '@/utils/formats';
import { CardPicture } from './card-picture';
import { Distance } from './distance';
import { OpenLine } from './open-line';

interface ResultCardProps {
  profile: ProfileCard & { distance_km?: number | null };
  /** Without it, the card is a preview. */
  onPress?: () => void;
  /** A round button of its own, in the top corner. */
  action?: ReactNode;
  /** Sets the card off from a map beneath it. */
  elevated?: boolean;
}

/** A profile as Discover lists it. */
export function ResultCard({ profile, onPress, action, elevated }: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const facts = dotted(...cardFacts(profile, useLanguage()));
  const address = [profile.address, profile.city].filter(Boolean).join(', ');
  const km = profile.distance_km ?? null;
  const isUnmapped = onPress !== undefined && isPlace(profile.type) && profile.lat === null;
  const pictureSize = useWindowDimensions().width < SMALL_PHONE_WIDTH ? 64 : 88;
  const isStacked = useIsLargeText();
  const maxLines = isStacked ? undefined : 2;
  const cardStyle = [styles.card, elevated && styles.elevated];

  const content = (
    <>
      <View style={[styles.main, isStacked && styles.stack]}>
        <CardPicture
          profile={profile}
          size="small"
          style={[styles.picture, { width: pictureSize, height: pictureSize }]}
        />
        <View style={!isStacked && styles.words}>
          <Text
            weight="semibold"
            numberOfLines={maxLines}
            style={action && !isStacked ? styles.besideAction : null}
          >
            {profile.display_name}
          </Text>
          <View style={styles.standing}>
            <RatingLine profile={profile} />
            <Text variant="detail" tone="muted" numberOfLines={maxLines}>
              {formats.type(profile.type)}
            </Text>
          </View>
          {address ? (
            <Text variant="detail" tone="muted" numberOfLines={elevated ? 1 : maxLines}>
              {address}
            </Text>
          ) : null}
          <OpenLine profile={profile} />
        </View>
      </View>
      {(facts !== '' || km !== null || isUnmapped) && (
        <View style={[styles.foot, isStacked && styles.stack]}>
          <Text variant="label" numberOfLines={maxLines} style={!isStacked && styles.facts}>
            {facts}
          </Text>
          {km !== null && <Distance km={km} approximate={profile.approximate} />}
          {isUnmapped && <Tag icon="wrong-location" label={t('discover.notOnMap')} />}
        </View>
      )}
    </>
  );
  return (
    <View role="article" aria-label={profile.display_name}>
      {onPress ? (
        <Touchable onPress={onPress} style={cardStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={cardStyle}>{content}</View>
      )}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 10, padding: 12, borderRadius: radius.xl, backgroundColor: colors.containerLow },
  elevated: { backgroundColor: colors.background, boxShadow: FLOATING_SHADOW },
  main: { flexDirection: 'row', gap: 12 },
  picture: { borderRadius: radius.lg },
  words: { flex: 1, justifyContent: 'center', gap: 1 },
  besideAction: { marginRight: space.xl },
  standing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  foot: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: space.xs },
  facts: { flex: 1 },
  stack: { flexDirection: 'column', alignItems: 'stretch', gap: space.xs, paddingHorizontal: 0 },
  action: { position: 'absolute', top: 0, right: 0 },
}));
