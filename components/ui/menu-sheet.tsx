import type { ReactNode } from 'react';
import type { Action } from './button';
import { Icon } from './icon';
import { Row } from './row';
import { Sheet, type SheetProps } from './sheet';

export interface MenuAction extends Required<Action> {
  detail?: string;
  destructive?: boolean;
}

interface MenuProps extends Pick<SheetProps, 'overlay'> {
  /** A `false` stands for an action that does not apply. */
  actions: readonly (MenuAction | false)[];
}

/** Rows that close their sheet and then act. */
export function Menu({ actions, overlay }: MenuProps): ReactNode {
  return actions
    .filter((action) => action !== false)
    .map(({ label, detail, icon, destructive, onPress }) => (
      <Row
        key={label}
        title={label}
        detail={detail}
        tone={destructive ? 'error' : 'text'}
        leading={<Icon name={icon} tone={destructive ? 'error' : 'muted'} />}
        onPress={() => {
          overlay.close();
          onPress();
        }}
      />
    ));
}

export function MenuSheet({ actions, ...sheet }: MenuProps & SheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <Menu actions={actions} overlay={sheet.overlay} />
    </Sheet>
  );
}
