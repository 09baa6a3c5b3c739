import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { restoreLocale, useDirection, useLocaleStore } from '../../infrastructure/i18n/locale.store';
import { ThemeProvider } from '../../theme/theme-provider';
import { KeyboardProvider } from './keyboard';
import { OverlayHost } from './overlay-host';
import { Column } from './stack';

/** Provides the theme, language, direction, safe areas, keyboard handling, toasts and confirmation dialogs. */
export function UiProvider({ children }: PropsWithChildren): ReactNode {
  const direction = useDirection();
  const isLocaleRestored = useLocaleStore((state) => state.isRestored);

  useEffect(() => {
    void restoreLocale();
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ThemeProvider>
          {isLocaleRestored && (
            <Column flex dir={direction}>
              {children}
              <OverlayHost isRoot />
            </Column>
          )}
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
