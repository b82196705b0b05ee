import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Sheet, type SheetProps } from '@/components/ui';
import { space } from '@/constants/layout';
import { without } from '@/utils/params';
import { isActive, keyOf, type Filter, type Filtering } from './filter';

/** With more than this the sheet fills the window, so that its button stays in sight. */
const MOST_IN_A_SHORT_SHEET = 3;

export interface FilterSheetProps extends Filtering, Pick<SheetProps, 'overlay'> {
  filters: readonly Filter[];
  /** The closing button's words, such as "Show 12 results". */
  showLabel?: string;
  /** Pinned above the buttons, such as what to loosen. */
  advice?: ReactNode;
}

/** Each change applies at once, so closing the sheet in any way loses nothing. */
export function FilterSheet({
  overlay,
  filters,
  showLabel,
  advice,
  ...filtering
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const active = filters.filter((filter) => isActive(filter, filtering.values));

  const footer = (
    <>
      {advice}
      <View style={styles.buttons}>
        <Button
          look="text"
          label={t(filters.length > 1 ? 'filters.clearAll' : 'common.clear')}
          disabled={active.length === 0}
          onPress={() => filtering.onChange(without(active.flatMap(({ params }) => params)))}
        />
        <Button
          label={showLabel ?? t('filters.show')}
          onPress={overlay.close}
          style={styles.show}
        />
      </View>
    </>
  );
  return (
    <Sheet
      overlay={overlay}
      title={t('filters.title')}
      tall={filters.length > MOST_IN_A_SHORT_SHEET}
      footer={footer}
    >
      <View style={styles.controls}>
        {filters.map((filter) => (
          <Fragment key={keyOf(filter)}>{filter.control?.(filtering)}</Fragment>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 20, paddingHorizontal: space.md, paddingVertical: 12 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
  },
  show: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm },
});
