import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type Action } from '@/components/ui';
import { space } from '@/constants/layout';

/** A labelled button at the end of a `TopBar`. */
export function TopBarButton(props: Required<Action> & { busy?: boolean }): ReactNode {
  return <Button look="tonal" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { marginLeft: 'auto', marginRight: 12, paddingLeft: 14, paddingRight: space.md },
});
