import type { Member } from '@tarima/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Avatar, IconDisc, Tag, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/layout';
import { dotted } from '@/utils/formats';

/** An account is named after its oldest profile. */
export function formatMemberName({ profiles }: Member, t: TFunction): string {
  return profiles[0]?.display_name ?? t('admin.members.noProfile');
}

export function SuspendedTag(): ReactNode {
  const { t } = useTranslation();
  return <Tag icon="pause" look="danger" label={t('admin.members.suspended')} />;
}

interface MemberRowProps {
  member: Member;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function MemberRow({ member, onPress, style }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const [profile, ...otherProfiles] = member.profiles;
  return (
    <Touchable onPress={onPress} style={[styles.row, style]}>
      {profile ? <Avatar profile={profile} /> : <IconDisc icon="person" look="tonal" size={48} />}
      <View style={styles.text}>
        <View style={styles.title}>
          <Text variant="subtitle" numberOfLines={2} style={styles.name}>
            {formatMemberName(member, t)}
          </Text>
          {member.role === 'admin' && <Tag look="tonal" label={t('admin.members.admin')} />}
          {member.status === 'suspended' && <SuspendedTag />}
        </View>
        <Text variant="detail" tone="muted" numberOfLines={2}>
          {dotted(member.email, ...otherProfiles.map(({ display_name }) => display_name))}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  text: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  name: { maxWidth: '100%' },
});
