import { launchApp } from '@stores/dataActions';
import { createRuntime } from '@stores/runtime';

import { createFakeServices } from '../../dev/fakes/services';
import { type Seed, writeSeed } from '../../dev/scenarios/seed';

/** Launches the stores without any screen, on storage that `services` already holds. */
export async function launchRuntime(services) {
  const runtime = createRuntime(services);
  await launchApp(runtime);
  return runtime;
}

export async function createSeededServices(seed: Seed) {
  const services = createFakeServices();
  await writeSeed(services, seed);
  return services;
}

export async function launchSeededRuntime(seed: Seed) {
  return launchRuntime(await createSeededServices(seed));
}
