import { FUNCTIONS_REGION } from '@tafaddal/domain';
import { HANDLERS } from '@tafaddal/functions/src/handlers';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall, onRequest } from 'firebase-functions/v2/https';
import type { EventEmitter } from 'node:events';
import { appendFileSync } from 'node:fs';
import path from 'node:path';
import devFunctions from '../functions';
import { serveMemoryReports } from './memory-log';
import { RPC_LOG_FILE_NAME, type RpcRecord } from './rpc-log';

interface GrpcCall {
  argument: {
    documents?: string[];
    structuredQuery?: { from: { collectionId: string }[] };
    writes?: { update?: { name: string }; delete?: string }[];
  };
  call: EventEmitter;
  methodDefinition: { path: string; responseStream: boolean };
}

function describeRpc({
  argument: { documents = [], structuredQuery, writes = [] },
  methodDefinition,
}: GrpcCall): string {
  const documentNames = [...documents, ...writes.map((write) => write.update?.name ?? write.delete ?? '')];
  const collectionIds = documentNames.map((name) => path.posix.basename(path.posix.dirname(name)));
  const queriedIds = structuredQuery?.from.map(({ collectionId }) => collectionId) ?? [];
  return [path.posix.basename(methodDefinition.path), ...collectionIds, ...queriedIds].join(' ');
}

/** Counts as Firestore bills: a missing document is one read, and so is a query that returns no document. */
function recordRpc(grpcCall: GrpcCall): GrpcCall {
  const { argument, call, methodDefinition } = grpcCall;
  const isQuery = methodDefinition.path.endsWith('Query');
  const startTime = performance.timeOrigin + performance.now();
  let documentCount = 0;
  // Unlike `on`, this does not start the stream before the SDK consumes it.
  call.prependListener(
    'data',
    ({ document, found, missing }) => (documentCount += document || found || missing ? 1 : 0),
  );
  call.prependListener(methodDefinition.responseStream ? 'end' : 'status', () => {
    const record: RpcRecord = {
      processId: process.pid,
      description: describeRpc(grpcCall),
      isQuery,
      startTime,
      endTime: performance.timeOrigin + performance.now(),
      readCount: Math.max(documentCount, Number(isQuery)),
      writeCount: argument.writes?.length ?? 0,
    };
    appendFileSync(path.join(__dirname, RPC_LOG_FILE_NAME), `${JSON.stringify(record)}\n`);
  });
  return grpcCall;
}

// The functions get this same instance from the default app.
const db = getFirestore(initializeApp());
db.settings({ 'grpc.callInvocationTransformer': recordRpc });
serveMemoryReports(__dirname);

const options = { region: FUNCTIONS_REGION };

export = {
  ...devFunctions,
  listScheduledJobs: onRequest(options, (_request, response) => void response.json(HANDLERS.jobs)),
  runBareQuery: onCall(options, async ({ data }) => {
    await db.collection(`projects/${data.projectId}/conversations`).where('status', '==', 'bot').limit(1).get();
  }),
  runBareTransaction: onCall(options, () =>
    db.runTransaction(async (transaction) => {
      const counter = await transaction.get(db.doc('bench/counter'));
      transaction.set(counter.ref, { count: (counter.get('count') ?? 0) + 1 });
    }),
  ),
};
