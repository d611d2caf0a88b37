import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile');
export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

const require = createRequire(path.join(MOBILE_DIRECTORY, 'package.json'));

export function resolvePackageFile(packageName: string, filePath: string): string {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);
}

export const REACT_NATIVE_CLI = resolvePackageFile('react-native', 'cli.js');

/** Runs a Node script in the app's directory and returns its output. A non-zero exit status throws. */
export function runNodeScript(scriptPath: string, args: string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...args], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}
