import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getPorts, getStackUrls } from '../ports';

// The machine that serves the app also runs the emulators, and the app's port gives the port offset.
const appUrl = new URL(Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`);
const portOffset = Number(appUrl.port) - getPorts(0).app;

export const devStack = {
  host: appUrl.hostname,
  ports: getPorts(portOffset),
  urls: getStackUrls(portOffset, appUrl.hostname),
};
