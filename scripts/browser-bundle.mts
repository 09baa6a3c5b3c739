import { build, type Plugin as EsbuildPlugin } from 'esbuild';
import path from 'node:path';
import type { Plugin as VitePlugin } from 'vitest/config';

// Server code imports `./entry?bundle` to get that browser entry's minified `script` and `style` as strings.
const BUNDLE_SUFFIX = /\?bundle$/;
const PLUGIN_NAME = 'browser-bundle';

async function createBundleModule(specifier: string): Promise<{ contents: string; watchFiles: string[] }> {
  const { outputFiles, metafile } = await build({
    entryPoints: [specifier.replace(BUNDLE_SUFFIX, '')],
    outdir: PLUGIN_NAME,
    write: false,
    metafile: true,
    bundle: true,
    minify: true,
    charset: 'utf8',
    target: ['chrome103', 'firefox101', 'safari16.4'],
  });
  const getOutput = (extension: string): string =>
    outputFiles.find((file) => file.path.endsWith(extension))?.text ?? '';
  return {
    contents: `export default ${JSON.stringify({ script: getOutput('.js'), style: getOutput('.css') })};`,
    watchFiles: Object.keys(metafile.inputs).map((input) => path.resolve(input)),
  };
}

export function createEsbuildBrowserBundlePlugin(): EsbuildPlugin {
  return {
    name: PLUGIN_NAME,
    setup(bundler) {
      bundler.onLoad({ filter: /\.ts$/ }, (file) =>
        BUNDLE_SUFFIX.test(file.suffix) ? createBundleModule(file.path) : null,
      );
    },
  };
}

export function createViteBrowserBundlePlugin(): VitePlugin {
  return {
    name: PLUGIN_NAME,
    enforce: 'pre',
    load: async (id) => (BUNDLE_SUFFIX.test(id) ? (await createBundleModule(id)).contents : null),
  };
}
