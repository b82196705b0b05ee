import { nameIn, roomFacts, type Room } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Section, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useLanguage } from '@/hooks/use-language';
import { dotted } from '@/utils/formats';
import type { ProfileProps } from './profile-props';
import { TagList } from './tag-list';

const SHOWN_AT_FIRST = 4;

export function Rooms({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const { rooms } = profile.details;
  if (!rooms?.length) return null;

  return (
    <Section title={t('profile.rooms')}>
      <View style={styles.rooms}>
        {rooms.slice(0, limit).map((room, index) => (
          <RoomCard key={index} room={room} currency={profile.currency} />
        ))}
        {rooms.length > limit && (
          <Button
            look="text"
            icon="expand-more"
            label={t('profile.allRooms', { total: rooms.length })}
            onPress={() => setLimit(Infinity)}
          />
        )}
      </View>
    </Section>
  );
}

function RoomCard({ room, currency }: { room: Room; currency: string }): ReactNode {
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const facts = roomFacts(room, currency, language);
  const prices = facts.filter(({ kind }) => kind === 'price');
  const sizes = facts.filter(({ kind }) => kind !== 'price' && kind !== 'choices');
  const gear = facts.flatMap((fact) =>
    fact.kind === 'choices' ? fact.value.map((id) => nameIn(fact.options, id, language)) : [],
  );

  return (
    <Card role="group" aria-label={room.name} style={styles.room}>
      <View style={!isLargeText && styles.head}>
        <View style={!isLargeText && styles.name}>
          <Text variant="subtitle" weight="semibold">
            {room.name}
          </Text>
          {sizes.length > 0 && (
            <Text variant="detail" tone="muted">
              {dotted(...sizes.map(({ text }) => text))}
            </Text>
          )}
        </View>
        <View style={!isLargeText && styles.prices}>
          {prices.map(({ key, text }, index) => (
            <Text key={key} {...(index === 0 ? LEADING_PRICE : OTHER_PRICE)}>
              {text}
            </Text>
          ))}
        </View>
      </View>
      <TagList names={gear} />
    </Card>
  );
}

const LEADING_PRICE = { variant: 'subtitle', weight: 'semibold', tone: 'primary' } as const;
const OTHER_PRICE = { variant: 'detail', tone: 'muted' } as const;

const styles = StyleSheet.create({
  rooms: { gap: space.sm, paddingHorizontal: space.md },
  room: { gap: 12 },
  head: { flexDirection: 'row', gap: space.md },
  name: { flex: 1 },
  prices: { maxWidth: '55%', alignItems: 'flex-end' },
});
