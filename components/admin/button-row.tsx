import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import { space } from '@/constants/layout';

interface ButtonRowProps {
  /** A `false` stands for a button that does not apply. */
  buttons: readonly (ComponentProps<typeof Button> | false)[];
}

/** Buttons that share the width of a card, and wrap where their labels do not fit. */
export function ButtonRow({ buttons }: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {buttons.map(
        (button) => button && <Button key={button.label} style={styles.button} {...button} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.md },
});
