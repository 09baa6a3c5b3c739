import type { Revisioned } from '../operations/revision';
import { normalizeText } from '../text/normalize';

/** A shop's product or a clinic's service. */
export interface CatalogItem extends Revisioned {
  projectId: string;
  name: string;
  /** Per `unit`, in the project's currency. */
  price: number;
  /** Free text such as «كيلو»; may be empty. */
  unit: string;
  /** Whether a quantity may be a fraction. */
  soldByWeight: boolean;
  durationMin: number | null;
  available: boolean;
  createdAt: Date;
}

/** Equal for two spellings of one item. A name may recur with another unit, such as by the kilo and by the plate. */
export function getCatalogItemKey({ name, unit = '' }: { name: string; unit?: string }): string {
  return `${normalizeText(name)}\n${normalizeText(unit)}`;
}

/** The `durationMin` of the item whose name is `service`, in any spelling. */
export function findServiceDurationMin(items: CatalogItem[], service: string): number | null {
  const normalizedService = normalizeText(service);
  return (
    items.find(({ name, durationMin }) => durationMin && normalizeText(name) === normalizedService)?.durationMin ?? null
  );
}
