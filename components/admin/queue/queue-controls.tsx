import { PRESET_REASONS, type Post } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Verdicts } from '@/hooks/review-queue';
import { useShortcuts } from '@/hooks/use-shortcuts';
import { openReasonPrompt, useReasonPrompt } from '@/store/reason-prompt';
import { useWideLayout } from '../use-wide-layout';
import { useCooldown } from './use-cooldown';
import type { QueueSelection } from './use-queue-selection';
import { VerdictBar } from './verdict-bar';
import { buildShortcuts, type VerdictControls } from './verdict-controls';
import { VerdictPanel } from './verdict-panel';

const DOUBLE_TAP_TIMEOUT_MS = 300;

interface QueueControlsProps {
  post: Post;
  selection: QueueSelection;
  verdicts: Verdicts;
}

/** Binds the verdicts on `post` to buttons and keys. Each verdict selects the next post. */
export function QueueControls({ post, selection, verdicts }: QueueControlsProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useWideLayout();
  const isPromptOpen = useReasonPrompt(({ isOpen }) => isOpen);
  const [isCoolingDown, startCooldown] = useCooldown(DOUBLE_TAP_TIMEOUT_MS);
  const { previousPost, nextPost, selectPost } = selection;

  function advanceQueue(): void {
    startCooldown();
    selectPost(nextPost);
  }

  function approve(): void {
    verdicts.approve(post);
    advanceQueue();
  }

  function reject(reason: string): void {
    verdicts.reject(post, reason);
    advanceQueue();
  }

  function openRejectionPrompt(): void {
    openReasonPrompt({
      title: t('admin.queue.rejectTitle'),
      hint: t('admin.queue.rejectHint'),
      presets: PRESET_REASONS,
      submitLabel: t('admin.queue.reject'),
      async onSubmit(reason) {
        await verdicts.submitRejection(post, reason);
        advanceQueue();
      },
    });
  }

  const controls: VerdictControls = {
    isCoolingDown,
    hasPrevious: previousPost !== undefined,
    hasNext: nextPost !== undefined,
    approve,
    reject,
    openRejectionPrompt,
    selectPrevious: () => selectPost(previousPost),
    selectNext: () => selectPost(nextPost),
  };
  // The sheet mounts a frame after it opens. Text typed meanwhile must not trigger verdicts.
  useShortcuts(isPromptOpen ? {} : buildShortcuts(controls));

  return isWide ? <VerdictPanel controls={controls} /> : <VerdictBar controls={controls} />;
}
