// Fails if the output of `npm run bundle` holds a fake, the dev panel, the seed or a test login.
import { BUNDLE_DIRECTORY, findDevelopmentCode, PLATFORMS } from '../harness/productionBundle';

const bundleDirectory = process.argv[2] ?? BUNDLE_DIRECTORY;

for (const platform of PLATFORMS) {
  for (const finding of await findDevelopmentCode(bundleDirectory, platform)) {
    console.error(`The ${platform} bundle must not contain ${finding}`);
    process.exitCode = 1;
  }
}
