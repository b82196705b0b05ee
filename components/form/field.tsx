import {
  use,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { Reveal } from '@/contexts/reveal';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  counter?: { used: number; limit: number };
  /** Give it the form's `field.ref`, and a fault scrolls it into view. */
  ref?: Ref<{ focus(): void }>;
}

/** The ref for a view that scrolls into sight when its form focuses it. */
export function useRevealedFrame(ref: FieldProps['ref']): RefObject<View | null> {
  const reveal = use(Reveal);
  const frame = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => frame.current && reveal?.(frame.current) }));
  return frame;
}

export function FieldFault({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="detail" tone="error" style={styles.note}>
      {message}
    </Text>
  );
}

/** What every control of a form has around it: a label above, and its hint or fault below. */
export function Field({
  label,
  hint,
  error,
  counter,
  ref,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const frame = useRevealedFrame(ref);
  return (
    <View ref={frame} collapsable={false} style={styles.field}>
      <View style={styles.line}>
        <Text variant="label" tone={error ? 'error' : 'text'} style={styles.label}>
          {label}
        </Text>
        {counter && (
          <Text variant="caption" tone={counter.used > counter.limit ? 'error' : 'muted'}>
            {`${counter.used}/${counter.limit}`}
          </Text>
        )}
      </View>
      {children}
      <FieldFault message={error} />
      {hint && !error ? (
        <Text variant="caption" weight="regular" tone="muted" style={styles.note}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs },
  label: { flex: 1 },
  note: { paddingHorizontal: space.xs },
});
