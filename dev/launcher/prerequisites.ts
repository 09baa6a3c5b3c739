import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { LOOPBACK_HOST, type Ports } from '../ports';

const INSTALL_INSTRUCTIONS = {
  java: 'The Firestore emulator needs Java 17 or later.',
  firebase: 'Install it with `npm install --global firebase-tools@14.27`.',
};

export function findExecutable(name: string): string | undefined {
  const extensions = ['', ...(process.env.PATHEXT?.split(path.delimiter) ?? [])];
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => extensions.map((extension) => path.join(directory, name + extension)))
    .find((file) => existsSync(file));
}

export function assertEmulatorsInstalled(): void {
  const problems = Object.entries(INSTALL_INSTRUCTIONS)
    .filter(([name]) => !findExecutable(name))
    .map(([name, instruction]) => `\`${name}\` is not on PATH. ${instruction}`);
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

async function isPortAvailable(port: number): Promise<boolean> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function assertPortsAvailable(ports: Partial<Ports>): Promise<void> {
  const busyPorts: string[] = [];
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortAvailable(port))) busyPorts.push(`${port} (${name})`);
  }
  if (busyPorts.length > 0) {
    throw new Error(
      `Ports in use: ${busyPorts.join(', ')}. ` +
        'Stop the process that listens there, or set TAFADDAL_PORT_OFFSET to another multiple of 100.',
    );
  }
}
