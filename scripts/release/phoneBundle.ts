import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

interface PhoneBundle {
  sourceFiles: string[];
  bytecodeByteCount: number;
}

/** Builds a release bundle and compiles it to Hermes bytecode, as the native builds do. */
export function buildPhoneBundle(
  platform: (typeof PHONE_PLATFORMS)[number],
  entryFile: string,
  outputDirectory: string,
): PhoneBundle {
  const bundleFile = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = `${bundleFile}.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  execFileSync('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${entryFile}`,
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${path.join(outputDirectory, platform)}`,
  ]);
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodeFile}`,
    bundleFile,
  ]);

  const sourceMap = sourceMapSchema.parse(
    JSON.parse(readFileSync(sourceMapFile, 'utf8')),
  );
  return {
    sourceFiles: sourceMap.sources.map(source => path.relative('.', source)),
    bytecodeByteCount: statSync(bytecodeFile).size,
  };
}
