import { FiberProvider } from 'its-fine';
import { type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { getLocaleDirection } from '@/infrastructure/i18n/direction';
import { DEFAULT_LOCALE } from '@/infrastructure/i18n/i18n';
import { LocaleContext, useLocaleStore } from '@/infrastructure/i18n/locale.store';
import { useWordingStore, WordingContext } from '@/infrastructure/i18n/wording.store';
import { ThemeProvider } from '@/theme/theme-provider';
import { ConfirmationDialog } from './confirmation-dialog';
import { KeyboardProvider } from './keyboard';
import { OverlayHost } from './overlay-host';
import { Column } from './stack';

/** Provides the theme, language, direction, safe areas, keyboard handling, modal layers and toasts. */
export function UiProvider({ children }: PropsWithChildren): ReactNode {
  const { selectedLocale } = useLocaleStore();
  const locale = selectedLocale ?? DEFAULT_LOCALE;
  const { projectType } = useWordingStore();

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ThemeProvider>
          <LocaleContext value={locale}>
            <WordingContext value={projectType}>
              <Column flex dir={getLocaleDirection(locale)}>
                <FiberProvider>
                  {children}
                  <ConfirmationDialog />
                </FiberProvider>
                <OverlayHost />
              </Column>
            </WordingContext>
          </LocaleContext>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
