import type { SearchResult } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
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

const styles = StyleSheet.create({
  slot: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
