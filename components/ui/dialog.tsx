import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import type { Overlay } from '@/hooks/use-overlay';
import { Button, type Action } from './button';
import { KeyboardAvoidingView } from './keyboard';
import { Modal } from './modal';
import { Text } from './text';

interface DialogProps {
  overlay: Pick<Overlay, 'isOpen' | 'close'>;
  title: string;
  message?: string;
  /** Its `onPress` closes the dialog when it is done. */
  confirm: Action & { busy?: boolean; disabled?: boolean };
  destructive?: boolean;
  cancelLabel?: string;
  /** A destructive third answer, between the two. */
  discard?: Action;
}

/** A question with two answers. */
export function Dialog({
  overlay,
  title,
  message,
  confirm,
  destructive = false,
  cancelLabel,
  discard,
  children,
}: PropsWithChildren<DialogProps>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal visible={overlay.isOpen} label={title} onClose={overlay.close}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <SafeAreaView style={styles.safeArea}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
            <View style={styles.dialog}>
              <Text variant="title" role="heading" aria-level={2} maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
              {message ? <Text tone="muted">{message}</Text> : null}
              {children}
              <View style={styles.answers}>
                <Button
                  look="neutral"
                  label={cancelLabel ?? t('common.cancel')}
                  onPress={overlay.close}
                  style={styles.answer}
                />
                {discard && <Button look="danger" style={styles.answer} {...discard} />}
                <Button
                  look={destructive ? 'danger' : 'filled'}
                  style={styles.answer}
                  {...confirm}
                />
              </View>
            </View>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  safeArea: { flex: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.xxl,
    backgroundColor: colors.raised,
  },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  answer: { flexGrow: 1, maxWidth: '100%' },
}));
