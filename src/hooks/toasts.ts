import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../i18n/errorMessage';

export function showToast(type: 'success' | 'error' | 'info', text: string): void {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
  if (type === 'success') void notificationAsync(NotificationFeedbackType.Success);
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}
