import { bundleFunctions, DEV_FUNCTIONS_BUILD } from '../../scripts/bundle-functions';
import { type Stack, startStack } from '../launcher/stack';
import { runStep } from '../launcher/terminal';
import { getPortOffset } from '../port-offset';

export const BENCH_PORT_OFFSET = getPortOffset('bench');

interface BenchStackOptions {
  build?: typeof DEV_FUNCTIONS_BUILD;
  invocationLimit?: number;
  onOutputLine?: (line: string) => void;
}

/** Starts an empty backend, passes it to `run`, and stops it. */
export async function runWithStack(
  run: (stack: Stack) => Promise<void>,
  { build = DEV_FUNCTIONS_BUILD, ...stackOptions }: BenchStackOptions = {},
): Promise<void> {
  await bundleFunctions(build);
  const options = { ...stackOptions, portOffset: BENCH_PORT_OFFSET, functionsSource: build.outputDirectory };
  const stack = await runStep('Starting the Firebase emulators', startStack(options));
  await run(stack).finally(stack.stop);
}
