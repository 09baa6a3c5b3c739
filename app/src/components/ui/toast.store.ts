import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import type { Tone } from '@/theme/theme';
import type { ButtonAction } from './button';
import type { IconName } from './icon';

const SUCCESS_DURATION_MS = 3500;
const DEFAULT_DURATION_MS = 8000;

interface ToastOptions {
  /** A line of its own above `message`, such as a customer's name. */
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  /** The next step, below `message`. */
  followUp?: ButtonAction | null;
}

export const useToastStore = create<{ toast: (ToastOptions & { tone: Tone }) | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast: null });
}

/** Replaces the current toast. */
export function showToast({ tone = 'success', ...options }: ToastOptions): void {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(
    dismissToast,
    tone === 'success' && !options.action && !options.followUp ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS,
  );
  useToastStore.setState({ toast: { ...options, tone } });
  AccessibilityInfo.announceForAccessibility([options.title, options.message].filter(Boolean).join('. '));
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: 'danger' });
}
