import type { PushGateway } from '@tafaddal/domain';
import { createContext } from 'react';
import type { FirebaseClient } from './firebase/firebase-client';
import { useRequiredContext } from './required-context.hook';

/** The app's side of the gateway; only the server sends. */
export type PushReceiver = Omit<PushGateway, 'send'>;

export interface AppDependencies {
  firebase: FirebaseClient;
  /** Null on a device without Web Push, such as the phone app. */
  pushGateway: PushReceiver | null;
  /** Without it the app shows no privacy policy link. */
  privacyPolicyUrl?: string;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}

export function useFirebase(): FirebaseClient {
  return useDependencies().firebase;
}
