import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { TextField, type TextFieldProps } from './text-field';

export function PasswordField<Values extends FieldValues, Clean>(
  props: TextFieldProps<Values, Clean> & { autoComplete: 'current-password' | 'new-password' },
): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      icon="lock-outline"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'visibility-off' : 'visibility'}
          tone="muted"
          label={t(shown ? 'common.hide' : 'common.show')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
