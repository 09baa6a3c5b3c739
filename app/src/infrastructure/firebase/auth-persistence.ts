import * as SecureStore from 'expo-secure-store';
import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';
import { createChunkedStorage } from './chunked-storage';

// The React Native build of firebase/auth exports this function, but the package's types describe the web build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export const authPersistence = getReactNativePersistence(createChunkedStorage(SecureStore));
