import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import { usePreferences } from '@/store/preferences';

export function softTap(): void {
  if (!usePreferences.getState().haptics) return;
  // On Android `impactAsync` runs the vibration motor, whatever the system's touch feedback setting.
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
  else void impactAsync(ImpactFeedbackStyle.Soft);
}
