import { linkSchema } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ControlProps } from '@/components/form/bind';
import { Field } from '@/components/form/field';
import { LINK_INPUT } from '@/components/form/link-input';
import { IconButton, InputBox } from '@/components/ui';
import { removedAt, replacedAt } from '@/utils/lists';

/** Web addresses, with an empty box after the last for as long as there is room for another. */
export function LinkList({
  max,
  value,
  onChange,
  ...field
}: ControlProps<string[]> & { max: number }): ReactNode {
  const { t } = useTranslation();
  const links = value ?? [];
  const boxes = links.length < max && links.at(-1) !== '' ? [...links, ''] : links;
  const counter = { used: links.filter(Boolean).length, limit: max };

  return (
    <Field hint={t('profileForm.linksHint')} counter={counter} {...field}>
      {boxes.map((link, index) => {
        const name = t('profileForm.link', { number: index + 1 });
        return (
          <InputBox
            key={index}
            aria-label={name}
            value={link}
            onChangeText={(text) => onChange(replacedAt(boxes, index, text))}
            invalid={Boolean(field.error && link) && !linkSchema.safeParse(link).success}
            trailing={
              link !== '' && (
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('common.removeNamed', { name })}
                  onPress={() => onChange(removedAt(links, index))}
                />
              )
            }
            {...LINK_INPUT}
          />
        );
      })}
    </Field>
  );
}
