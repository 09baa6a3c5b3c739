import { type BuildContext, context } from 'esbuild';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../dev/paths';
import domainManifest from '../domain/package.json';
import functionsManifest from '../functions/package.json';
import { createEsbuildBrowserBundlePlugin } from './browser-bundle.mjs';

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

// The emulator resolves a build's imports from the root node_modules, which lacks the versions that npm did not hoist.
function isBundled(packageName: string): boolean {
  return (
    packageName.startsWith('@tafaddal/') || existsSync(path.join(ROOT_DIRECTORY, 'functions/node_modules', packageName))
  );
}

const EXTERNAL_DEPENDENCIES = Object.entries({
  ...domainManifest.dependencies,
  ...functionsManifest.dependencies,
}).filter(([packageName]) => !isBundled(packageName));

const DEPLOYED_MANIFEST = {
  name: 'tafaddal-functions',
  version: functionsManifest.version,
  private: true,
  main: 'index.js',
  engines: { node: '24' },
  dependencies: Object.fromEntries(EXTERNAL_DEPENDENCIES),
  // The cloud build has no lock file, and later releases of these dependencies of firebase-admin need a newer Node.js.
  overrides: { '@firebase/database-compat': '2.1.7', '@firebase/database-types': '1.0.22' },
};

export async function createFunctionsBundler({ entryPoint, outputDirectory }: FunctionsBuild): Promise<BuildContext> {
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(DEPLOYED_MANIFEST, null, 2));
  return context({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, DEPLOYED_MANIFEST.main),
    bundle: true,
    external: Object.keys(DEPLOYED_MANIFEST.dependencies),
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
