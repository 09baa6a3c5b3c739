import { readFileSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY } from '../paths';

/** The dev functions, whose workers append each Firestore RPC to a log in `outputDirectory`. */
export const INSTRUMENTED_FUNCTIONS_BUILD = {
  entryPoint: 'dev/harness/instrumented-functions.ts',
  outputDirectory: path.join(BUILD_DIRECTORY, 'functions-instrumented'),
};

export const RPC_LOG_FILE_NAME = 'rpc.log';

export interface RpcRecord {
  processId: number;
  /** The gRPC method, and the collection of each document that it names. */
  description: string;
  isQuery: boolean;
  /** Epoch milliseconds. */
  startTime: number;
  endTime: number;
  readCount: number;
  writeCount: number;
}

/** Returns the RPCs that ended since the previous call. */
export function takeRpcRecords(): RpcRecord[] {
  const logFile = path.join(INSTRUMENTED_FUNCTIONS_BUILD.outputDirectory, RPC_LOG_FILE_NAME);
  const lines = readFileSync(logFile, { encoding: 'utf8', flag: 'a+' }).split('\n');
  truncateSync(logFile);
  return lines.slice(0, -1).map((line) => JSON.parse(line));
}

/** The length of the longest sequence of `rpcs` in which each starts after the previous one has ended. */
export function countSequentialRpcs(rpcs: Pick<RpcRecord, 'startTime' | 'endTime'>[]): number {
  let [rpcCount, previousEndTime] = [0, -Infinity];
  for (const { startTime, endTime } of rpcs.toSorted((first, second) => first.endTime - second.endTime)) {
    if (startTime >= previousEndTime) [rpcCount, previousEndTime] = [rpcCount + 1, endTime];
  }
  return rpcCount;
}
