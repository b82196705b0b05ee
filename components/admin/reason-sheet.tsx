import { useEffect, type ReactNode } from 'react';
import { ReasonForm } from '@/components/report/reason-form';
import { Sheet } from '@/components/ui';
import { closeReasonPrompt, useReasonPrompt } from '@/store/reason-prompt';

/** Renders the prompt of `openReasonPrompt`. Mounted once, so that list cells need no sheet. */
export function ReasonSheet(): ReactNode {
  const { isOpen, prompt } = useReasonPrompt();
  useEffect(() => closeReasonPrompt, []);
  if (!prompt) return null;

  const { targetId, title, onSubmit, ...form } = prompt;
  return (
    <Sheet overlay={{ isOpen, close: closeReasonPrompt }} title={title}>
      <ReasonForm
        key={targetId}
        {...form}
        onSubmit={(reason) => onSubmit(reason).then(closeReasonPrompt)}
      />
    </Sheet>
  );
}
