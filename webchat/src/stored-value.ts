interface StoredValue<Value> {
  get(): Value;
  set(value: Value): void;
}

/** A value that survives a reload and is shared by tabs. If storage is denied or full, it is kept in memory. */
export function createStoredValue<Value>(chatPath: string, name: string, initialValue: Value): StoredValue<Value> {
  const key = `tafaddal:${chatPath}:${name}`;
  let unstored: { value: Value } | null = null;
  return {
    get() {
      if (unstored) return unstored.value;
      try {
        const json = localStorage.getItem(key);
        return json === null ? initialValue : (JSON.parse(json) as Value);
      } catch {
        return initialValue;
      }
    },
    set(value) {
      try {
        localStorage.setItem(key, JSON.stringify(value));
        unstored = null;
      } catch {
        unstored = { value };
      }
    },
  };
}
