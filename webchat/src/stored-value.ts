interface StoredValue<Value> {
  get(): Value;
  set(value: Value): void;
}

/** A value that survives a reload and is shared by tabs. A browser may deny storage to a frame, which then uses memory. */
export function createStoredValue<Value>(chatPath: string, name: string, initialValue: Value): StoredValue<Value> {
  const key = `tafaddal:${chatPath}:${name}`;
  let unstoredValue = initialValue;
  return {
    get() {
      try {
        const json = localStorage.getItem(key);
        return json === null ? unstoredValue : (JSON.parse(json) as Value);
      } catch {
        return unstoredValue;
      }
    },
    set(value) {
      try {
        localStorage.setItem(key, JSON.stringify(value));
      } catch {
        unstoredValue = value;
      }
    },
  };
}
