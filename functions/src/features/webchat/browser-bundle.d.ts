/** A browser entry, minified by `scripts/browser-bundle.mts`. */
declare module '*?bundle' {
  import type { Bundle } from '@tafaddal/webchat';

  const bundle: Bundle;
  export default bundle;
}
