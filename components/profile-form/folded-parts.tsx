import { isBlank } from '@tarima/contract';
import type { ReactNode } from 'react';
import { get, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useEnclosingForm } from '@/hooks/use-profile-form';
import { dotted } from '@/utils/formats';
import { settledDetails, type ProfileValues } from '@/utils/profile-values';
import { Fold } from './fold';
import type { Part } from './parts';

/** A switch always has a position, which says nothing of whether anyone looked at it. */
const ALWAYS_SET = 'contact_in_app';

function answeredPaths(values: ProfileValues, parts: Part[]): string[] {
  const settled = { ...values, details: settledDetails(values) };
  return parts
    .flatMap(({ fields }) => fields.map(({ path }) => path))
    .filter((path) => !isBlank(get(settled, path)));
}

/** Everything that is optional. Each part says what it asks or, once begun, how much is answered. */
export function FoldedParts({ parts }: { parts: Part[] }): ReactNode {
  const { t } = useTranslation();
  const { control } = useEnclosingForm();
  const answered = useWatch({ control, compute: (values) => answeredPaths(values, parts) });

  return (
    <View style={styles.parts}>
      <View style={styles.head}>
        <Text variant="section" role="heading" aria-level={2}>
          {t('profileForm.moreTitle')}
        </Text>
        <Text variant="detail" tone="muted">
          {t('profileForm.moreHint')}
        </Text>
      </View>
      {parts.map(({ title, icon, fields, content }) => {
        const questions = fields.filter(({ path }) => path !== ALWAYS_SET);
        const done = questions.filter(({ path }) => answered.includes(path)).length;
        const asked = dotted(...questions.map(({ label }) => label !== title && label));
        const progress =
          done === questions.length
            ? t('profileForm.complete')
            : t('profileForm.answered', { done, total: questions.length });
        return (
          <Fold
            key={title}
            title={title}
            icon={icon}
            fields={fields.map(({ path }) => path)}
            summary={done > 0 ? progress : asked || t('profileForm.unanswered')}
            isAnswered={done > 0}
          >
            {content}
          </Fold>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.sm },
  head: { paddingHorizontal: space.xs, paddingVertical: space.sm },
});
