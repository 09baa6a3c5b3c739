// The modules that need zod at run time. A separate entry keeps zod out of the app's first load.
export * from './analytics/operations';
export * from './appointments/operations';
export * from './assistant/operations';
export * from './auth/operations';
export * from './auto-reply/operations';
export * from './channels/operations';
export * from './consent/operations';
export * from './conversations/operations';
export * from './customers/operations';
export * from './knowledge/operations';
export * from './operations/definition';
export * from './operations/fields';
export * from './operations/table';
export * from './orders/operations';
export * from './projects/hours-schema';
export * from './projects/operations';
export * from './team/operations';
