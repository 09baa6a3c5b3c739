import type { ConsoleActions } from './console-actions';

export type ConsoleClient = <Name extends keyof ConsoleActions>(
  name: Name,
  ...parameters: Parameters<ConsoleActions[Name]>
) => Promise<Awaited<ReturnType<ConsoleActions[Name]>>>;

/** Returns a function that calls a method of `ConsoleActions` over HTTP. */
export function createConsoleClient(consoleUrl: string): ConsoleClient {
  return async (name, ...parameters) => {
    const response = await fetch(`${consoleUrl}/api/${name}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(parameters),
    });
    const { result, error } = await response.json();
    if (!response.ok) throw new Error(`Console action=${name} failed: ${error}`);
    return result;
  };
}
