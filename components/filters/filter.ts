import type { Language } from '@tarima/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { IconName } from '@/constants/icons';
import type { Overlay } from '@/hooks/use-overlay';
import { isSet, type Params } from '@/utils/params';

export interface Filtering {
  values: Params;
  /** Takes only what changed. */
  onChange: (changes: Params) => void;
}

export interface Wording {
  t: TFunction;
  language: Language;
}

export interface FilterName {
  label: string;
  icon: IconName;
}

/** One way to narrow a list. The chips and the sheet are drawn from a list of these. */
export interface Filter extends FilterName {
  /** The parameters that it sets. */
  params: readonly string[];
  /** Its chip's words while it is set. */
  describe: (values: Params, wording: Wording) => string;
  /** Without one, it is set from elsewhere and can only be removed here. */
  control?: (filtering: Filtering) => ReactNode;
  /** What its chip opens, where `control` would only lead on to that sheet. */
  sheet?: (filtering: Filtering, overlay: Overlay) => ReactNode;
  /** What one tap on its chip sets, where there is nothing to choose. */
  shortcut?: Params;
}

export function isActive({ params }: Filter, values: Params): boolean {
  return params.some((param) => isSet(values[param]));
}

export function keyOf({ params }: Filter): string {
  return params.join();
}

export function textIn(values: Params, param: string): string | null {
  return isSet(values[param]) ? String(values[param]) : null;
}
