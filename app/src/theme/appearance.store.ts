import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
type Appearance = (typeof APPEARANCES)[number];

export const useAppearanceStore = create(
  persist<{ appearance: Appearance }>(() => ({ appearance: 'system' }), {
    name: 'preferences.appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setAppearance(appearance: Appearance): void {
  useAppearanceStore.setState({ appearance });
}
