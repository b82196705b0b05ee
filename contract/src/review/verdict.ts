import { z } from 'zod';
import { text } from '../core';

/** Sent and stored by name, so that the author reads them in their own language. */
export const PRESET_REASONS = [
  'off_topic',
  'spam',
  'offensive',
  'harassment',
  'child_safety',
  'copyright',
  'personal_data',
  'misleading',
  'incomplete',
] as const;
export type PresetReason = (typeof PRESET_REASONS)[number];

export function isPresetReason(reason: string): reason is PresetReason {
  return PRESET_REASONS.some((preset) => preset === reason);
}

export const VERDICT_REASON_LIMIT = { min: 1, max: 500 } as const;

/** One of `PRESET_REASONS`, or the admin's own words. */
export const verdictReason = text(VERDICT_REASON_LIMIT);

/** The revision that the admin saw. */
export const seenRevision = z.int32().min(1);
