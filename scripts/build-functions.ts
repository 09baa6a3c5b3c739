import { bundleFunctions, PRODUCTION_FUNCTIONS_BUILD } from './bundle-functions';
import { runMain } from './run-main';

runMain(async () => {
  await bundleFunctions(PRODUCTION_FUNCTIONS_BUILD);
  console.log(`Built ${PRODUCTION_FUNCTIONS_BUILD.outputDirectory}`);
});
