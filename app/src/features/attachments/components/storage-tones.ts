import type { StorageLevel } from '@tafaddal/domain';
import type { Tone } from '@/theme/theme';

export const STORAGE_TONES: Record<StorageLevel, Tone> = { normal: 'primary', warning: 'warning', full: 'danger' };
