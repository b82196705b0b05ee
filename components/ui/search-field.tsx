import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { radius } from '@/constants/layout';
import { IconButton } from './icon-button';
import { InputBox, type InputBoxProps } from './input-box';

interface SearchFieldProps extends InputBoxProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, boxStyle, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = props.value !== '' && (
    <IconButton icon="close" label={t('common.clear')} onPress={() => props.onChangeText('')} />
  );
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={clearButton}
      boxStyle={[{ borderRadius: radius.full }, boxStyle]}
      {...props}
    />
  );
}
