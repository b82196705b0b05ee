import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Spinner } from '@/components/ui';
import { radius } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

/** Where a picture can be added. */
export function EmptyFrame({ busy }: { busy: boolean }): ReactNode {
  return (
    <View style={useStyles().frame}>
      {busy ? <Spinner /> : <Icon name="add-photo-alternate" size={32} tone="primary" />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.lg,
    backgroundColor: colors.container,
  },
}));
