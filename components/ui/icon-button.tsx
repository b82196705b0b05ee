import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radius } from '@/constants/layout';
import type { Tone } from '@/constants/themes';
import { Badge } from './badge';
import { useButtonLook, type ButtonLook } from './button-looks';
import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  iconSize?: number;
  label: string;
  look?: ButtonLook;
  tone?: Tone;
  unread?: number;
}

export function IconButton({
  icon,
  iconSize,
  label,
  look = 'plain',
  tone,
  unread = 0,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useButtonLook(look);
  return (
    <Touchable
      aria-label={unread > 0 ? t('common.withUnread', { label, unread }) : label}
      style={[styles.round, colors.surface, style]}
      {...props}
    >
      <Icon name={icon} size={iconSize} tone={tone ?? colors.tone} />
      <Badge count={unread} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  badge: { position: 'absolute', top: 0, right: 0 },
});
