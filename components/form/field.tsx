import {
  use,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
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

/** What every control of a form has around it: a label above, and its hint or fault below. */
export function Field({
  label,
  hint,
  error,
  counter,
  ref,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const reveal = use(Reveal);
  const frame = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => frame.current && reveal?.(frame.current) }));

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
      {error ? (
        <Text role="alert" aria-live="polite" variant="detail" tone="error" style={styles.note}>
          {error}
        </Text>
      ) : null}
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
