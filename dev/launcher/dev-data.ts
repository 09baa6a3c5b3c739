import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { GraphState } from '../fakes/graph/graph-store';
import { BUILD_DIRECTORY } from '../paths';

interface DevData {
  emulatorDataDirectory: string;
  /** Undefined if no complete run is saved, in which case the emulators start empty. */
  graphState: GraphState | undefined;
  saveGraphState(state: GraphState): void;
}

/** The data that `npm run dev` keeps between runs. Each address has its own, because stored URLs contain it. */
export function openDevData(portOffset: number, host: string, { reset }: { reset?: boolean }): DevData {
  const directory = path.join(BUILD_DIRECTORY, 'data', `${host}-${portOffset}`);
  const emulatorDataDirectory = path.join(directory, 'emulators');
  const graphStateFile = path.join(directory, 'graph-api.bin');
  const savedFiles = [graphStateFile, path.join(emulatorDataDirectory, 'firebase-export-metadata.json')];
  const isRestored = !reset && savedFiles.every((file) => existsSync(file));
  if (!isRestored) rmSync(directory, { recursive: true, force: true });
  mkdirSync(emulatorDataDirectory, { recursive: true });
  return {
    emulatorDataDirectory,
    graphState: isRestored ? deserialize(readFileSync(graphStateFile)) : undefined,
    saveGraphState: (state) => writeFileSync(graphStateFile, serialize(state)),
  };
}
