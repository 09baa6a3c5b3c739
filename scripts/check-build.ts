import path from 'node:path';
import { BUILD_DIRECTORY } from '../dev/paths';
import { findDevMarkers } from './find-dev-markers';
import { runMain } from './run-main';

runMain(async () => {
  for (const name of ['functions', 'app']) {
    const findings = findDevMarkers(path.join(BUILD_DIRECTORY, name));
    if (findings.length > 0) throw new Error(`build/${name} contains development tooling:\n${findings.join('\n')}`);
    console.log(`build/${name} contains no fake, seed data or test login`);
  }
});
