// Builds each platform's release bundle, checks what it contains, and compiles it to Hermes bytecode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import {
  MOBILE_DIRECTORY,
  type Platform,
  PLATFORMS,
  REACT_NATIVE_CLI,
  resolvePackageFile,
  runNodeScript,
} from './mobile-project';

const BYTES_PER_MIB = 1024 * 1024;
const FORBIDDEN_PROJECT_SOURCE = /\/dev\/(?!demo\/)|\/test\/|\.test\./;
const FORBIDDEN_PACKAGE = /\/node_modules\/(react-dom|react-native-web)\//;

function buildBundle(platform: Platform): string {
  const outputDirectory = path.join(MOBILE_DIRECTORY, 'build/release', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  runNodeScript(REACT_NATIVE_CLI, [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // The Xcode and Gradle builds also leave minification to the Hermes compiler.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function isForbiddenSource(source: string): boolean {
  return (source.includes('/node_modules/') ? FORBIDDEN_PACKAGE : FORBIDDEN_PROJECT_SOURCE).test(source);
}

function checkBundleSources(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // The repository itself can be under a directory named dev or test.
  const repositoryRoot = path.resolve(MOBILE_DIRECTORY, '../..');
  const relativeSources = sources.map((source) => source.replace(repositoryRoot, ''));

  assert.ok(
    relativeSources.some((source) => source.includes('/dev/demo/')),
    `${bundlePath}.map lists no source under dev/demo/`,
  );
  assert.deepEqual(relativeSources.filter(isForbiddenSource), [], `${bundlePath} contains development code`);
}

function compileBytecode(bundlePath: string): string {
  const hostDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const compilerPath = resolvePackageFile('hermes-compiler', `hermesc/${hostDirectory}/hermesc`);
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  return bytecodePath;
}

for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  checkBundleSources(bundlePath);
  const bytecodeMib = statSync(compileBytecode(bundlePath)).size / BYTES_PER_MIB;
  console.log(`${platform}: ${bytecodeMib.toFixed(1)} MiB of Hermes bytecode`);
}
