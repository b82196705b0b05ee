import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, InputBox, type InputBoxProps } from '@/components/ui';
import { radius, space } from '@/constants/layout';

interface SendRowProps extends InputBoxProps {
  canSend: boolean;
  onSend: () => void;
}

/** An input that grows with its text, beside a Send button. */
export function SendRow({ canSend, onSend, ...input }: SendRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <InputBox multiline boxStyle={styles.box} style={styles.input} {...input} />
      <IconButton
        look="filled"
        icon="send"
        label={t('common.send')}
        disabled={!canSend}
        onPress={onSend}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  box: { flex: 1, minHeight: 52, alignItems: 'flex-end', gap: 0, borderRadius: radius.xxl },
  input: { maxHeight: 140 },
  button: { width: 52, height: 52 },
});
