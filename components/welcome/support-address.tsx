import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import { useAbout } from '@/hooks/account';
import { openLink } from '@/services/open-link';

export function SupportAddress(): ReactNode {
  const { t } = useTranslation();
  const address = useAbout().data?.support_email;
  if (!address) return <View style={styles.target} />;
  return (
    <Touchable role="link" onPress={() => openLink(`mailto:${address}`)} style={styles.target}>
      <Text variant="caption" weight="regular" tone="muted" centered>
        {t('welcome.help', { address })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.md },
});
