// The part of `firebase/firestore` that the app reads through. It applies only equality filters and keeps the insertion
// order; the rules and browser tests run the queries on the emulator.
type Data = Record<string, unknown>;
type Filter = (data: Data) => boolean;

/** Documents by path. */
export const documents = new Map<string, Data>();

class Reference {
  converter?: { fromFirestore(snapshot: { id: string; data(): Data }): Data };
  filters: Filter[] = [];

  constructor(
    readonly path: string,
    /** Undefined for a document. */
    readonly childPathPattern?: RegExp,
  ) {}

  withConverter(converter: Reference['converter']) {
    return Object.assign(this, { converter });
  }
}

function createDocumentSnapshot({ converter }: Reference, path: string) {
  const id = path.split('/').at(-1)!;
  const data = documents.get(path);
  return { id, exists: () => Boolean(data), data: () => data && converter!.fromFirestore({ id, data: () => data }) };
}

function createQuerySnapshot(reference: Reference) {
  const docs = [...documents]
    .filter(([path, data]) => reference.childPathPattern!.test(path) && and(...reference.filters)(data))
    .map(([path]) => createDocumentSnapshot(reference, path));
  const docChanges = () => docs.map((snapshot, newIndex) => ({ type: 'added', doc: snapshot, newIndex }));
  return { docs, docChanges, empty: docs.length === 0 };
}

export function onSnapshot(reference: Reference, _options: object, observer: { next(snapshot: object): void }) {
  const timer = setTimeout(() => {
    const snapshot = reference.childPathPattern
      ? createQuerySnapshot(reference)
      : createDocumentSnapshot(reference, reference.path);
    observer.next({ ...snapshot, metadata: { fromCache: false } });
  });
  return () => clearTimeout(timer);
}

export function doc(_firestore: object, path: string) {
  return new Reference(path);
}

export function collection(_firestore: object, path: string) {
  return new Reference(path, new RegExp(`^${path}/[^/]+$`));
}

export function collectionGroup(_firestore: object, name: string) {
  return new Reference(name, new RegExp(`/${name}/[^/]+$`));
}

export function query(reference: Reference, ...filters: Filter[]) {
  return Object.assign(new Reference(reference.path), reference, { filters: [...reference.filters, ...filters] });
}

export function where(field: string, operator: string, value: unknown): Filter {
  return (data) => operator !== '==' || data[field] === value;
}

export function and(...filters: Filter[]): Filter {
  return (data) => filters.every((filter) => filter(data));
}

export function or(...filters: Filter[]): Filter {
  return (data) => filters.some((filter) => filter(data));
}

const ignoreConstraint = () => and();
export { ignoreConstraint as limit, ignoreConstraint as orderBy };

export const initializeFirestore = () => ({});
export const updateDoc = async () => {};
export class Timestamp {}
