import { isDeepStrictEqual } from 'node:util';
import type { TestServer } from './test-server';

/** Records every document of the server's database. It uses the REST API, which can query all collections at once. */
export async function takeDatabaseSnapshot({ firebaseProjectId }: TestServer) {
  const rootName = `projects/${firebaseProjectId}/databases/(default)/documents`;

  async function callEmulator(method: string, body: object) {
    const response = await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${rootName}:${method}`, {
      method: 'POST',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} returned status=${response.status}: ${await response.text()}`);
    return response.json();
  }

  async function readFieldsByName() {
    const results = await callEmulator('runQuery', { structuredQuery: { from: [{ allDescendants: true }] } });
    return new Map<string, object>(
      results.flatMap(({ document }) => (document ? [[document.name, document.fields ?? {}]] : [])),
    );
  }

  const recorded = await readFieldsByName();

  async function listChangedNames() {
    const current = await readFieldsByName();
    const names = new Set([...recorded.keys(), ...current.keys()]);
    return [...names].filter((name) => !isDeepStrictEqual(recorded.get(name), current.get(name)));
  }

  return {
    /** The collections of the recorded documents whose path or fields contain one of `texts`. */
    findCollectionsContaining(texts: string[]) {
      const matches = [...recorded].filter((entry) => texts.some((text) => JSON.stringify(entry).includes(text)));
      return [...new Set(matches.map(([name]) => name.split('/').at(-2)))].sort();
    },
    /** Restores the recorded state, and returns the paths of the documents that were created, changed or deleted. */
    async revertChanges() {
      const names = await listChangedNames();
      const writes = names.map((name) =>
        recorded.has(name) ? { update: { name, fields: recorded.get(name) } } : { delete: name },
      );
      if (writes.length > 0) await callEmulator('commit', { writes });
      return names.map((name) => name.slice(rootName.length + 1));
    },
  };
}
