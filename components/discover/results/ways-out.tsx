import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '@/components/ui';
import { radius } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { counted, type WayOut } from './use-findings';

/** Each filter without which an empty search would find something, and how much. */
export function WaysOut({ ways }: { ways: readonly WayOut[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return ways.map(({ label, count, take }) => (
    <Row
      key={label}
      leading={!isLargeText && <Icon name="filter-alt-off" size={20} tone="muted" />}
      title={label}
      detail={isLargeText ? t('discover.results', counted(count)) : undefined}
      trailing={
        !isLargeText && (
          <Text variant="label" tone="primary">
            {t('discover.results', counted(count))}
          </Text>
        )
      }
      onPress={take}
      style={styles.way}
    />
  ));
}

const useStyles = themedStyles((colors) => ({
  way: { borderRadius: radius.lg, backgroundColor: colors.container },
}));
