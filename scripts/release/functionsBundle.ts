import type { BuildOptions } from 'esbuild';

/** Options that bundle a functions entry point with `domain/` and its libraries. */
export function createBundleOptions(
  entryFile: string,
  outputFile: string,
): BuildOptions & { metafile: true } {
  return {
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    metafile: true,
    logLevel: 'warning',
  };
}

export const PRODUCTION_BUNDLE_OPTIONS = createBundleOptions(
  'functions/src/index.ts',
  'functions/lib/index.js',
);
