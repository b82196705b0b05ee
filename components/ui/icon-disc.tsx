import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radius } from '@/constants/layout';
import { useButtonLook, type ButtonLook } from './button-looks';
import { Icon } from './icon';

interface IconDiscProps {
  icon: IconName;
  look?: ButtonLook;
  size?: number;
}

export function IconDisc({ icon, look = 'filled', size = 40 }: IconDiscProps): ReactNode {
  const { tone, surface } = useButtonLook(look);
  return (
    <View style={[styles.disc, surface, { width: size, height: size }]}>
      <Icon name={icon} size={size * 0.55} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
