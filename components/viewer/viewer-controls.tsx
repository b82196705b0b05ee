import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Tag } from '@/components/ui';
import { space } from '@/constants/layout';
import type { ViewerProps } from './viewer-props';

export function ViewerControls({ pictures, index, onChange }: ViewerProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const count = pictures.length;
  return (
    <>
      <IconButton
        icon="close"
        look="onArtwork"
        label={t('common.close')}
        onPress={() => onChange(null)}
        style={[styles.close, { top: top + space.sm }]}
      />
      {count > 1 && (
        <View style={[styles.pager, { bottom: bottom + space.lg }]}>
          <IconButton
            icon="chevron-left"
            look="onArtwork"
            label={t('viewer.previous')}
            disabled={index === 0}
            onPress={() => onChange(index - 1)}
          />
          <Tag look="onArtwork" label={`${index + 1} / ${count}`} style={styles.counter} />
          <IconButton
            icon="chevron-right"
            look="onArtwork"
            label={t('viewer.next')}
            disabled={index === count - 1}
            onPress={() => onChange(index + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', left: space.sm },
  pager: { position: 'absolute', flexDirection: 'row', alignSelf: 'center', gap: space.md },
  counter: { alignSelf: 'center' },
});
