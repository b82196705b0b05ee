import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { space } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { Card } from './card';
import { Icon } from './icon';
import { IconDisc } from './icon-disc';
import { Row } from './row';
import { Text } from './text';
import { ToggleRow } from './toggle';

interface Words {
  icon: IconName;
  title: string;
  detail?: string;
}

export type GroupedRow =
  | (Words & { value: boolean; onChange: (value: boolean) => void })
  | (Words & { onPress: () => void; destructive?: boolean; trailing?: ReactNode });

interface RowGroupProps {
  title: string;
  /** A `false` stands for a row that does not apply. */
  rows: readonly (GroupedRow | false)[];
}

/** A titled card of rows, drawn from data: the shape of Settings and screens like it. */
export function RowGroup({ title, rows }: RowGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <Text variant="label" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      <Card style={styles.card}>
        {rows.map((row) => row && <OneRow key={row.title} {...row} />)}
      </Card>
    </View>
  );
}

function OneRow({ icon, ...row }: GroupedRow): ReactNode {
  const isLargeText = useIsLargeText();
  if ('value' in row) {
    return (
      <ToggleRow leading={!isLargeText && <IconDisc icon={icon} />} style={styles.row} {...row} />
    );
  }
  const { destructive, ...link } = row;
  return (
    <Row
      leading={!isLargeText && <IconDisc icon={icon} look={destructive ? 'danger' : 'filled'} />}
      trailing={!isLargeText && <Icon name="chevron-right" tone="muted" />}
      tone={destructive ? 'error' : 'text'}
      style={styles.row}
      {...link}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  title: { paddingHorizontal: space.md },
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: space.xs },
  row: { minHeight: 72 },
});
