import { useState, type ReactNode } from 'react';
import { Screen, TopBar } from '@/components/ui';
import { useMe } from '@/contexts/member';
import { getUnconfirmedEmail } from '@/utils/account';
import { ChangeEmailForm } from './change-email-form';
import { ConfirmEmailForm } from './confirm-email-form';

export function EmailSettingsScreen(): ReactNode {
  const email = getUnconfirmedEmail(useMe().user);
  const [isChanging, setChanging] = useState(false);
  return (
    <Screen>
      <TopBar />
      {email && !isChanging ? (
        <ConfirmEmailForm email={email} onChangeEmail={() => setChanging(true)} />
      ) : (
        <ChangeEmailForm onCodeSent={() => setChanging(false)} />
      )}
    </Screen>
  );
}
