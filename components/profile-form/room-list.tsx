import { ROOM_FIELDS, roomFacts } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Dialog, Text } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useLanguage } from '@/hooks/use-language';
import { useOverlay } from '@/hooks/use-overlay';
import { useEnclosingForm } from '@/hooks/use-profile-form';
import { dotted } from '@/utils/formats';
import { currencyOf, roomValues, settledDetails } from '@/utils/profile-values';
import { Fold } from './fold';
import { Question } from './question';

export function RoomList({ max }: { max: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, getValues } = useEnclosingForm();
  const { fields: rooms, append, remove } = useFieldArray({ control, name: 'details.rooms' });
  const [firstIds] = useState(() => rooms.map(({ id }) => id));
  const hasSpace = rooms.length < max;

  function add(model?: number): void {
    const present = getValues('details.rooms') ?? [];
    const nameOf = (number: number): string => t('profileForm.rooms.numbered', { number });
    let number = present.length + 1;
    while (present.some(({ name }) => name === nameOf(number))) number += 1;
    const answers = model === undefined ? {} : present[model];
    append(roomValues({ ...answers, name: nameOf(number) }), { shouldFocus: false });
  }

  return (
    <View style={styles.list}>
      {rooms.length === 0 && (
        <Text variant="detail" tone="muted" style={styles.hint}>
          {t('profileForm.rooms.hint')}
        </Text>
      )}
      {rooms.map(({ id }, index) => (
        <RoomFold
          key={id}
          index={index}
          isNew={!firstIds.includes(id)}
          onCopy={hasSpace ? () => add(index) : undefined}
          onRemove={() => remove(index)}
        />
      ))}
      {hasSpace && (
        <Button look="tonal" icon="add" label={t('profileForm.rooms.add')} onPress={() => add()} />
      )}
    </View>
  );
}

interface RoomFoldProps {
  index: number;
  isNew: boolean;
  onCopy: (() => void) | undefined;
  onRemove: () => void;
}

function RoomFold({ index, isNew, onCopy, onRemove }: RoomFoldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const removal = useOverlay();
  const { control, getValues } = useEnclosingForm();
  const path = `details.rooms.${index}` as const;
  const [room] = useWatch({ control, name: [path, 'currency', 'town'] });

  const values = getValues();
  const [settled] = settledDetails({ ...values, details: { rooms: room && [room] } }).rooms ?? [];
  const facts = settled ? roomFacts(settled, currencyOf(values), language) : [];
  const title = room?.name.trim() || t('profileForm.rooms.numbered', { number: index + 1 });

  return (
    <Fold
      title={title}
      summary={dotted(...facts.map(({ text }) => text))}
      fields={[path]}
      startsOpen={isNew}
      style={styles.room}
    >
      {ROOM_FIELDS.map((asked) => (
        <Question key={asked.key} asked={asked} name={`${path}.${asked.key}`} />
      ))}
      <View style={styles.actions}>
        {onCopy && (
          <Button
            look="text"
            icon="content-copy"
            label={t('profileForm.rooms.copy')}
            onPress={onCopy}
          />
        )}
        <Button
          look="text"
          icon="delete-outline"
          label={t('common.remove')}
          onPress={removal.open}
        />
      </View>
      <Dialog
        destructive
        overlay={removal}
        title={t('profileForm.rooms.removeTitle', { name: title })}
        confirm={{ label: t('common.remove'), onPress: onRemove }}
      />
    </Fold>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: 12 },
  hint: { paddingHorizontal: space.xs },
  room: { borderWidth: 1, borderColor: colors.containerHigh, borderRadius: radius.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -space.sm,
  },
}));
