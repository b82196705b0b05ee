import { isPlace, positionOf } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { TarimaMap } from '@/components/map';
import { Icon, Row } from '@/components/ui';
import { space } from '@/constants/layout';
import { openLink } from '@/services/open-link';
import { dotted } from '@/utils/formats';
import { mapsLink } from '@/utils/maps-link';
import { CardSection } from './card-section';
import type { ProfileProps } from './profile-props';

/** A place's address under its map. Any other profile may be a home, and gets no map. */
export function Whereabouts({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const { type, address, city, town } = profile;
  if (!address) return null;

  const position = isPlace(type) ? positionOf(profile) : null;
  const openInMaps = {
    label: t('profile.openInMaps'),
    onPress: () => openLink(mapsLink(profile, Platform.OS)),
  };
  const detail = dotted(
    city,
    town?.region !== city && town?.region,
    position && profile.approximate && t('profile.approximate'),
    !profile.show_address && t('profile.privateAddress'),
  );

  return (
    <CardSection
      title={t('profile.where')}
      action={isPlace(type) ? openInMaps : undefined}
      style={styles.card}
    >
      {position && (
        <TarimaMap
          key={`${position.lat},${position.lng}`}
          label={t('profile.map', { name: profile.display_name })}
          pin={{ position, type }}
          still
          style={styles.map}
        />
      )}
      <Row
        leading={<Icon name="place" tone="primary" />}
        title={address}
        detail={detail}
        style={styles.address}
      />
    </CardSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  map: { height: 220 },
  address: { paddingVertical: space.xs },
});
