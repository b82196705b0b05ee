import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import type { Overlay } from './use-overlay';

interface LeaveRequest extends Pick<Overlay, 'isOpen' | 'close'> {
  /** Carries out the navigation that was held. */
  readonly confirm: () => void;
}

/** While `isGuarded`, holds any navigation away from the screen, by button, gesture or back key. */
export function useLeaveRequest(isGuarded: boolean): LeaveRequest {
  const navigation = useNavigation();
  const [action, setAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isGuarded, ({ data }) => setAction(data.action));

  return {
    isOpen: action !== null,
    close: () => setAction(null),
    confirm() {
      setAction(null);
      if (action) navigation.dispatch(action);
    },
  };
}
