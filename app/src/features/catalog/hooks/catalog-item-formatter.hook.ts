import { isolateText, MINUTE_MS, type CatalogItemFields } from '@tafaddal/domain';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProject } from '@/infrastructure/session/session.hook';

/** Returns a function that gives the texts of an item's list row. */
export function useCatalogItemFormatter(): (item: CatalogItemFields) => { title: string; subtitle: string } {
  const { t } = useTranslation('catalog');
  const { formatDuration, formatMoney } = useProjectFormatters();
  const { type } = useProject();
  return ({ name, price, unit, durationMin, available }) => ({
    title: name,
    subtitle: [
      unit ? `${formatMoney(price)} / ${isolateText(unit)}` : formatMoney(price),
      durationMin && formatDuration(durationMin * MINUTE_MS),
      available === false && t(`${type}.unavailable`),
    ]
      .filter(Boolean)
      .join(' · '),
  });
}
