import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Menu, Sheet, Text, type SheetProps } from '@/components/ui';
import { space } from '@/constants/layout';
import { useActingProfile } from '@/contexts/member';
import { useFormats } from '@/hooks/use-formats';
import { dotted } from '@/utils/formats';

export function YouSheet({ overlay }: Pick<SheetProps, 'overlay'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet overlay={overlay} title={t('tabs.you')} untitled>
      <ActingProfile />
      <Menu
        overlay={overlay}
        actions={[
          { label: t('settings.title'), icon: 'settings', onPress: () => router.push('/settings') },
        ]}
      />
    </Sheet>
  );
}

function ActingProfile(): ReactNode {
  const formats = useFormats();
  const profile = useActingProfile();
  return (
    <View style={styles.acting}>
      <Avatar profile={profile} size={144} />
      <View>
        <Text variant="title" centered>
          {profile.display_name}
        </Text>
        <Text variant="detail" tone="muted" centered>
          {dotted(formats.type(profile.type), profile.city)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  acting: { alignItems: 'center', gap: space.md, padding: space.md },
});
