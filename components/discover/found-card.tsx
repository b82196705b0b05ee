import type { SearchResult } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Bone, Card, Skeleton } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { ResultCard } from './result-card';
import { SaveButton } from './save-button';

export function openResult({ id }: SearchResult, onOpen?: () => void): void {
  Keyboard.dismiss();
  onOpen?.();
  router.push(`/profile/${id}`);
}

interface FoundCardProps {
  result: SearchResult;
  onOpen?: () => void;
  offersUndo?: boolean;
  elevated?: boolean;
}

/** A result card in a list: it opens its profile, and can be saved. */
export function FoundCard({ result, onOpen, offersUndo, elevated }: FoundCardProps): ReactNode {
  return (
    <View style={styles.slot}>
      <ResultCard
        profile={result}
        elevated={elevated}
        onPress={() => openResult(result, onOpen)}
        action={<SaveButton profile={result} offersUndo={offersUndo} />}
      />
    </View>
  );
}

export function CardsSkeleton({ cards = 4 }: { cards?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: cards }, (_, index) => (
        <View key={index} style={styles.slot}>
          <Card style={styles.skeletonCard}>
            <Bone width={88} height={88} borderRadius={radius.lg} />
            <View style={styles.skeletonLines}>
              <Bone width="70%" height={18} />
              <Bone width="50%" />
              <Bone width="85%" />
              <Bone width="40%" />
            </View>
          </Card>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: space.md, paddingVertical: space.xs },
  skeletonCard: { height: 142, flexDirection: 'row', gap: 12, padding: 12 },
  skeletonLines: { flex: 1, gap: 10, paddingTop: 2 },
});
