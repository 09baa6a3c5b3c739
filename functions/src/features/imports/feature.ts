import type { Feature } from '@server/infrastructure/feature';
import { commitImport } from './commit-import';
import { getImportSample } from './get-import-sample';
import { previewImport } from './preview-import';

export const importsFeature: Feature = { operations: [commitImport, getImportSample, previewImport] };
