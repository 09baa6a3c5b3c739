import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { type BuildContext, context } from 'esbuild';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../dev/paths';
import functionsManifest from '../functions/package.json';
import { createEsbuildBrowserBundlePlugin } from './browser-bundle';

interface FunctionsBuild {
  entryPoint: string;
  outputDirectory: string;
}

export const PRODUCTION_FUNCTIONS_BUILD: FunctionsBuild = {
  entryPoint: 'functions/src/index.ts',
  outputDirectory: path.join(BUILD_DIRECTORY, 'functions'),
};

export const DEV_FUNCTIONS_BUILD: FunctionsBuild = {
  entryPoint: 'dev/functions/index.ts',
  outputDirectory: path.join(BUILD_DIRECTORY, 'functions-dev'),
};

// The Firebase runtime loads these itself. All other packages are bundled, so the lock file decides what is deployed.
const RUNTIME_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

const DEPLOYED_MANIFEST = {
  name: 'tafaddal-functions',
  version: functionsManifest.version,
  private: true,
  main: 'index.js',
  engines: { node: '22' },
  dependencies: Object.fromEntries(RUNTIME_PACKAGES.map((name) => [name, functionsManifest.dependencies[name]])),
  // The cloud build has no lock file, and later releases of these dependencies of firebase-admin need a newer Node.js.
  overrides: { '@firebase/database-compat': '2.1.7', '@firebase/database-types': '1.0.22' },
};

/** Other files in `outputDirectory` are kept, because the Firebase CLI reads a deployment's `.env` files from there. */
export async function createFunctionsBundler({ entryPoint, outputDirectory }: FunctionsBuild): Promise<BuildContext> {
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(DEPLOYED_MANIFEST, null, 2));
  return context({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, DEPLOYED_MANIFEST.main),
    bundle: true,
    external: [...RUNTIME_PACKAGES],
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    plugins: [createEsbuildBrowserBundlePlugin()],
    logLevel: 'warning',
  });
}

export async function bundleFunctions(build: FunctionsBuild): Promise<void> {
  const bundler = await createFunctionsBundler(build);
  await bundler.rebuild().finally(() => bundler.dispose());
}
