import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Sheet, type Button, type SheetProps } from '@/components/ui';
import { space } from '@/constants/layout';
import { useOverlay } from '@/hooks/use-overlay';
import { DiscardDialog } from './discard-dialog';
import { SubmitButton } from './submit-button';

interface FormSheetProps<Values extends FieldValues, Clean> extends Pick<
  SheetProps,
  'overlay' | 'title'
> {
  /** Of a form from `useSheetForm`. */
  control: Control<Values, unknown, Clean>;
  submitButton: ComponentProps<typeof Button>;
}

/** A sheet that holds a form. Closing it in any way with unsaved input asks for confirmation. */
export function FormSheet<Values extends FieldValues, Clean>({
  overlay,
  title,
  control,
  submitButton,
  children,
}: PropsWithChildren<FormSheetProps<Values, Clean>>): ReactNode {
  const { isDirty } = useFormState({ control });
  const confirmation = useOverlay();
  // Discard closes the sheet, and so does a request that succeeds while the dialog is open.
  if (confirmation.isOpen && !overlay.isOpen) confirmation.close();

  return (
    <>
      <Sheet
        overlay={{ isOpen: overlay.isOpen, close: isDirty ? confirmation.open : overlay.close }}
        title={title}
        footer={<SubmitButton control={control} {...submitButton} />}
      >
        <View style={styles.fields}>{children}</View>
      </Sheet>
      <DiscardDialog overlay={confirmation} onDiscard={overlay.close} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md, paddingHorizontal: space.md, paddingBottom: space.sm },
});
