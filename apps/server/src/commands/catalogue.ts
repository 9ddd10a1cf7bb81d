import { findBrowser, installBrowser } from '../features/connectors/website/browser/program';
import { installCatalogue, type InstallRequest } from '../features/connectors/woob/install';
import { labelOf } from '../features/connectors/woob/labels';
import { RETIRED } from '../features/connectors/woob/retired';
import { readSettings } from '../platform/basics/settings';

export async function installCatalogueCommand(request: InstallRequest): Promise<void> {
  const settings = readSettings(process.env);
  if (!settings.browser && !findBrowser(settings) && !installBrowser(settings.dataDir)) {
    console.error("Chromium could not be downloaded. Install your system's package of it.");
    process.exitCode = 1;
  }
  const {
    services: loaded,
    leftOut,
    commit,
  } = await installCatalogue(settings.dataDir, request, console.log);
  const services = loaded.filter(({ module }) => !RETIRED[module]);
  for (const { module } of loaded)
    if (RETIRED[module]) leftOut.push({ module, leftOut: RETIRED[module] });
  for (const { module, leftOut: reason } of leftOut) console.log(`  ${module} ${reason}`);
  const categories = services.map((service) => labelOf(service).category);
  const counts = [...new Set(categories)]
    .sort()
    .map((category) => `${category} ${categories.filter((each) => each === category).length}`);
  console.log(
    `${services.length} services loaded (${counts.join(', ')}); ${leftOut.length} left out.`
  );
  console.log(
    commit
      ? `The modules are at commit ${commit}.`
      : 'The modules are not from git, so they have no commit.'
  );
  console.log('None has been confirmed against its live service.');
}
