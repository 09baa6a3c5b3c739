import { ServiceGroup } from '@tafaddal/dev/launcher/service-group';
import { startStack, warmUpFunctions } from '@tafaddal/dev/launcher/stack';
import { startExportedWebApp } from '@tafaddal/dev/launcher/web-app';
import { bundleFunctions, DEV_FUNCTIONS_BUILD } from '../../../scripts/bundle-functions';
import { PORT_OFFSET, REUSES_DEV_STACK } from './target-stack';

export default async function setUpStack() {
  if (REUSES_DEV_STACK) return;
  const services = new ServiceGroup();
  await bundleFunctions(DEV_FUNCTIONS_BUILD);
  await Promise.all([
    services.add(startExportedWebApp(PORT_OFFSET)),
    services
      .add(startStack({ portOffset: PORT_OFFSET, functionsSource: DEV_FUNCTIONS_BUILD.outputDirectory }))
      .then(warmUpFunctions),
  ]);
  return () => services.stop();
}
