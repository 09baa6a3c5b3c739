const MAX_VALUE_BYTES = 2048;

export const secureValues = new Map<string, string>();

function validateKey(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`key=${key} contains a character that SecureStore rejects`);
  return key;
}

export async function getItemAsync(key: string) {
  return secureValues.get(validateKey(key)) ?? null;
}

export async function setItemAsync(key: string, value: string) {
  if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
    throw new Error(`the value of key=${key} exceeds ${MAX_VALUE_BYTES} bytes`);
  }
  secureValues.set(validateKey(key), value);
}

export async function deleteItemAsync(key: string) {
  secureValues.delete(validateKey(key));
}
