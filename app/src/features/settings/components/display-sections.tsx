import { localeSchema } from '@tafaddal/domain/schemas';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { LOCALE_NAMES, setLocale, useLocale } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { APPEARANCES, setAppearance, useAppearanceStore } from '@/theme/appearance.store';

const LOCALE_OPTIONS = localeSchema.options.map((value) => ({ value, label: LOCALE_NAMES[value] }));
const APPEARANCE_ICONS = { system: 'contrast-outline', light: 'sunny-outline', dark: 'moon-outline' } as const;

export function DisplaySections(): ReactNode {
  const { t } = useTranslation('settings');
  const locale = useLocale();
  const appearance = useAppearanceStore((state) => state.appearance);
  const appearanceOptions = APPEARANCES.map((value) => ({
    value,
    label: t(`appearance.${value}`),
    icon: APPEARANCE_ICONS[value],
  }));
  return (
    <>
      <Section title={t('language.title')} description={Platform.OS === 'web' ? undefined : t('language.restartHint')}>
        <SegmentedControl label={t('language.title')} options={LOCALE_OPTIONS} value={locale} onChange={setLocale} />
      </Section>
      <Section title={t('appearance.title')}>
        <SegmentedControl
          label={t('appearance.title')}
          options={appearanceOptions}
          value={appearance}
          onChange={setAppearance}
        />
      </Section>
    </>
  );
}
