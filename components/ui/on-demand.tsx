import { createElement, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useChunk, type Chunk } from '@/hooks/use-chunk';
import { BlankSlate } from './blank-slate';

/**
 * A component from `chunk`, which loads when it is first rendered. Unlike `React.lazy`, it can retry
 * a failed load, and renders without a fallback if another component has loaded the chunk.
 */
export function onDemand<Exports, Props extends object>(
  chunk: Chunk<Exports>,
  selectComponent: (exports: Exports) => ComponentType<Props>,
  fallback: ReactNode = null,
): ComponentType<Props> {
  return function OnDemand(props: Props) {
    const { exports, hasFailed, load } = useChunk(chunk);
    if (exports) return createElement(selectComponent(exports), props);
    return hasFailed ? <LoadFailure onRetry={load} /> : fallback;
  };
}

function LoadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.failure}>
      <BlankSlate
        icon="cloud-off"
        title={t('states.failed')}
        hint={t('states.offlineHint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  failure: { flexGrow: 1, justifyContent: 'center' },
});
