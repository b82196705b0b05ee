import type { PresetReason } from '@tarima/contract';
import { create } from 'zustand';

interface ReasonPrompt {
  title: string;
  hint: string;
  presets?: readonly PresetReason[];
  submitLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (reason: string) => Promise<unknown>;
}

interface ReasonPromptState {
  isOpen: boolean;
  /** Kept after closing, so that the sheet has content during its exit animation. */
  prompt: ReasonPrompt | null;
}

export const useReasonPrompt = create<ReasonPromptState>(() => ({ isOpen: false, prompt: null }));

/** Asks for the reason behind a member's report or an admin's decision. */
export function openReasonPrompt(prompt: ReasonPrompt): void {
  useReasonPrompt.setState({ isOpen: true, prompt });
}

export function closeReasonPrompt(): void {
  useReasonPrompt.setState({ isOpen: false });
}
