import type { ReactNode } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ToggleRow } from '@/components/ui';
import { space } from '@/constants/layout';
import type { ProfileValues } from '@/utils/profile-values';

interface SwitchFieldProps {
  name: FieldPathByValue<ProfileValues, boolean | undefined>;
  title: string;
  detail: string;
}

export function SwitchField({ name, ...words }: SwitchFieldProps): ReactNode {
  const { value, onChange } = useController({ name }).field;
  return <ToggleRow value={Boolean(value)} onChange={onChange} style={styles.row} {...words} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.xs },
});
