import { POST_KINDS } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChoiceSheet, Icon, Tag } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { useOverlay } from '@/hooks/use-overlay';
import { usePostForm } from '@/hooks/use-post-form';

/** The post's kind. Changing it keeps every value and clears the errors. */
export function KindMenu({ isFixed }: { isFixed: boolean }): ReactNode {
  const { t } = useTranslation();
  const form = usePostForm();
  const kind = useWatch({ control: form.control, name: 'kind' });
  const sheet = useOverlay();
  const label = t(`posts.kinds.${kind}`);
  if (isFixed) return <Tag label={label} icon={KIND_ICONS[kind]} style={styles.tag} />;

  return (
    <>
      <Chip kind="menu" selected label={label} onPress={sheet.open} />
      <ChoiceSheet
        overlay={sheet}
        title={t('composer.kind')}
        choices={POST_KINDS.map((value) => ({
          value,
          label: t(`posts.kinds.${value}`),
          leading: <Icon name={KIND_ICONS[value]} tone="muted" />,
        }))}
        chosen={kind}
        onChoose={(chosen) => form.reset({ ...form.getValues(), kind: chosen })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'center' },
});
