import { buildSync } from 'esbuild';
import { PRODUCTION_BUNDLE_OPTIONS } from './release/functionsBundle';
import { buildPhoneBundle, PHONE_PLATFORMS } from './release/phoneBundle';

function assertNoDevModules(bundleName: string, sourceFiles: string[]): void {
  const devFiles = sourceFiles.filter(file => file.startsWith('dev/'));
  if (devFiles.length > 0) {
    throw new Error(
      `bundle=${bundleName} contains modules from dev/: ${devFiles.join(', ')}`,
    );
  }
  console.log(`${bundleName}: ${sourceFiles.length} modules, none from dev/`);
}

for (const platform of PHONE_PLATFORMS) {
  const bundle = buildPhoneBundle(platform, 'index.js', 'build/release');
  assertNoDevModules(platform, bundle.sourceFiles);
}

const { metafile } = buildSync(PRODUCTION_BUNDLE_OPTIONS);
assertNoDevModules('functions', Object.keys(metafile.inputs));
