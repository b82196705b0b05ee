import type { ProfileType } from '@tarima/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Icon, Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useFormats } from '@/hooks/use-formats';

interface TypeTileProps {
  type: ProfileType;
  isChosen: boolean;
  /** The member has this profile already, and each type is allowed once. */
  isHeld: boolean;
  onPress: () => void;
}

export function TypeTile({ type, isChosen, isHeld, onPress }: TypeTileProps): ReactNode {
  const styles = useStyles();
  const name = useFormats().type(type);
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isChosen || isHeld}
      disabled={isHeld}
      onPress={onPress}
      style={[styles.tile, isChosen && styles.chosen]}
    >
      <View style={styles.top}>
        <Avatar profile={{ id: type, type, avatar: null }} size={44} />
        {(isChosen || isHeld) && <Icon name="check-circle" size={22} tone="primary" />}
      </View>
      <Text variant="label" tone={isChosen ? 'onPrimaryContainer' : 'text'}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: 116,
    justifyContent: 'space-between',
    gap: space.sm,
    padding: 10,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.xl,
    backgroundColor: colors.containerLow,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  top: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
}));
