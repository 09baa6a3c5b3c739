/** A browser entry, minified by `scripts/browser-bundle.mts`. */
declare module '*?bundle' {
  const bundle: { script: string; style: string };
  export default bundle;
}

declare module '*.css';
