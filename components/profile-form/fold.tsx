import { use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card, Icon, IconDisc, Text, Touchable } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { radius, space } from '@/constants/layout';
import { SoughtFields } from '@/contexts/sought-fields';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { faultsIn, isWithin } from '@/utils/faults';

interface FoldProps {
  icon?: IconName;
  title: string;
  /** What is inside, shown while it is folded. */
  summary: string;
  /** The paths of the fields inside. */
  fields: readonly string[];
  isAnswered?: boolean;
  startsOpen?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A part of a form that stays folded until it is tapped, or one of its fields is sought. */
export function Fold({
  icon,
  title,
  summary,
  fields,
  isAnswered = false,
  startsOpen = false,
  style,
  children,
}: PropsWithChildren<FoldProps>): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const holds = (path: string): boolean => fields.some((field) => isWithin(path, field));
  const hasFault = faultsIn(useFormState().errors).some(({ path }) => holds(path));

  const sought = use(SoughtFields);
  const [isOpen, setOpen] = useState(startsOpen);
  const [heeded, setHeeded] = useState<typeof sought | null>(null);
  if (heeded !== sought) {
    setHeeded(sought);
    if (sought.some(holds)) setOpen(true);
  }

  const calmLook = isAnswered ? 'filled' : 'neutral';
  const note = hasFault ? t('profileForm.needsAttention') : summary;
  return (
    <Card role="group" aria-label={title} style={[styles.card, style]}>
      <Touchable
        aria-label={title}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.head}
      >
        {icon && !isLargeText && <IconDisc icon={icon} look={hasFault ? 'danger' : calmLook} />}
        <View style={styles.words}>
          <Text variant="subtitle">{title}</Text>
          {!isOpen && note !== '' && (
            <Text
              variant="detail"
              tone={hasFault ? 'error' : 'muted'}
              numberOfLines={isLargeText ? 2 : 1}
            >
              {note}
            </Text>
          )}
        </View>
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} tone="muted" />
      </Touchable>
      {isOpen && <View style={styles.body}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  head: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
  },
  words: { flex: 1 },
  body: { gap: 20, paddingHorizontal: 12, paddingBottom: space.md },
});
