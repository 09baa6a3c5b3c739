import { lightColors } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import manifest from '../app/public/manifest.json';

it('has copied the current brand colour to the manifest (npm run build:icons)', () => {
  expect(manifest).toMatchObject({ background_color: lightColors.brand, theme_color: lightColors.brand });
});
