/** `needs_install`: Safari on an iPhone or iPad offers push only to a web app on the home screen. */
export type DevicePermission = 'granted' | 'undetermined' | 'denied' | 'needs_install' | 'unsupported';
