// Browsers and Node implement the Intl APIs that intl-polyfills.native.ts adds to Hermes.
export {};
