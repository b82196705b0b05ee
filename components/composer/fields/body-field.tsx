import { POST_BODY_LIMIT, type PostKind } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '@/components/form/text-field';
import { usePostForm } from '@/hooks/use-post-form';

export function BodyField({ kind, label }: { kind: PostKind; label: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      control={usePostForm().control}
      name="body"
      label={label}
      placeholder={t(`composer.placeholders.${kind}`)}
      limit={POST_BODY_LIMIT.max}
      multiline
      {...(kind === 'text' && { autoFocus: true, style: styles.onlyField })}
    />
  );
}

const styles = StyleSheet.create({
  onlyField: { height: 220, fontSize: 18, lineHeight: 26 },
});
