import type { Feature } from '@server/infrastructure/feature';
import { deleteCatalogItem, saveCatalogItem, setCatalogItemAvailability } from './catalog-item-operations';

export const catalogFeature: Feature = { operations: [deleteCatalogItem, saveCatalogItem, setCatalogItemAvailability] };
