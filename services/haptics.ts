import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { usePreferences } from '@/store/preferences';

export function softTap(): void {
  if (usePreferences.getState().haptics) void impactAsync(ImpactFeedbackStyle.Soft);
}
