const { readdirSync } = require('node:fs');
const path = require('node:path');

// Each list runs from the lowest layer to the highest. A directory may import only from the layers before its own.
const SERVER_LAYERS = [
  ['infrastructure'],
  ['shared'],
  ['features/analytics', 'features/auth', 'features/deployment', 'features/link-previews'],
  ['features/attachments', 'features/channels', 'features/projects'],
  ['features/catalog', 'features/customers', 'features/knowledge', 'features/saved-replies'],
  ['features/conversations', 'features/imports'],
  ['features/alerts', 'features/appointments', 'features/consent', 'features/orders', 'features/webchat'],
  ['features/auto-reply', 'features/notices', 'features/team'],
  ['features/assistant', 'features/erasure', 'features/lifecycle', 'features/meta-webhook'],
  ['migration'],
];

const APP_LAYERS = [
  ['components', 'infrastructure', 'theme'],
  ['navigation'],
  [
    'features/analytics',
    'features/attachments',
    'features/auth',
    'features/consent',
    'features/customers',
    'features/imports',
  ],
  ['features/notices'],
  ['features/catalog', 'features/channels', 'features/knowledge', 'features/saved-replies', 'features/team'],
  ['features/projects'],
  ['features/appointments', 'features/orders'],
  ['features/conversations'],
  ['features/alerts', 'features/assistant'],
  ['features/settings', 'features/setup'],
  ['shell'],
];

const isFeature = (directory) => directory.startsWith('features/');

/**
 * Zones for `import/no-restricted-paths`. Features of one layer cannot import each other, and any feature may import
 * another's `contractFiles`. The files directly in `root` are above every layer.
 */
function createLayerZones(root, layers, contractFiles = []) {
  const entries = readdirSync(path.join(__dirname, root), { withFileTypes: true });
  const rootFiles = entries.filter((entry) => entry.isFile()).map(({ name }) => name);
  const unlistedDirectory = [
    ...entries.filter((entry) => entry.isDirectory() && entry.name !== 'features').map(({ name }) => name),
    ...readdirSync(path.join(__dirname, root, 'features')).map((name) => `features/${name}`),
  ].find((directory) => !layers.flat().includes(directory));
  if (unlistedDirectory) throw new Error(`${root}/${unlistedDirectory} has no layer in eslint.layers.js.`);

  return layers.flatMap((layer, layerIndex) =>
    layer.map((directory) => {
      const siblings = layer.filter((other) => other !== directory && isFeature(other));
      return {
        target: `${root}/${directory}`,
        from: [...siblings, ...layers.slice(layerIndex + 1).flat(), ...rootFiles].map((other) => `${root}/${other}`),
        except: isFeature(directory) ? contractFiles : [],
        message: `${directory} may import only from the layers below it; see eslint.layers.js.`,
      };
    }),
  );
}

exports.LAYER_ZONES = [
  ...createLayerZones('./functions/src', SERVER_LAYERS, ['./tasks.ts']),
  ...createLayerZones('./app/src', APP_LAYERS),
];
