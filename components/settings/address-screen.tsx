import { useState, type ReactNode } from 'react';
import { Screen, TopBar } from '@/components/ui';
import { useMe } from '@/contexts/member';
import { addressToConfirm } from '@/utils/account';
import { ChangeAddress } from './change-address';
import { ConfirmAddress } from './confirm-address';

export function AddressScreen(): ReactNode {
  const email = addressToConfirm(useMe().user);
  const [wantsAnother, setWantsAnother] = useState(false);
  return (
    <Screen>
      <TopBar />
      {email && !wantsAnother ? (
        <ConfirmAddress email={email} onUseAnother={() => setWantsAnother(true)} />
      ) : (
        <ChangeAddress onMailed={() => setWantsAnother(false)} />
      )}
    </Screen>
  );
}
