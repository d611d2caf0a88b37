// Checks what the Xcode and Gradle builds depend on and Node can run: autolinking, codegen and the font list.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import {
  MOBILE_DIRECTORY,
  type Platform,
  PLATFORMS,
  REACT_NATIVE_CLI,
  resolvePackageFile,
  runNodeScript,
} from './mobile-project';

interface AutolinkingConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

interface NativeLibrary {
  name: string;
  codegenConfig?: { name: string };
}

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Finds the dependencies that have a podspec, independently of autolinking. */
function findNativeLibraries(): NativeLibrary[] {
  const { dependencies } = readJson(path.join(MOBILE_DIRECTORY, 'package.json'));
  return Object.keys(dependencies)
    .filter((name) => name !== 'react-native')
    .map((name) => path.join(MOBILE_DIRECTORY, '../../node_modules', name))
    .filter(
      (directory) =>
        existsSync(directory) && readdirSync(directory).some((file) => file.endsWith('.podspec')),
    )
    .map((directory) => readJson(path.join(directory, 'package.json')));
}

function checkAutolinking(config: AutolinkingConfig, platform: Platform, libraries: NativeLibrary[]): void {
  assert.ok(config.project[platform], `Autolinking found no ${platform} project`);
  for (const { name } of libraries) {
    assert.ok(config.dependencies[name]?.platforms[platform], `${name} is not autolinked on ${platform}`);
  }
}

function checkCodegen(platform: Platform, libraries: NativeLibrary[]): void {
  const outputDirectory = path.join(MOBILE_DIRECTORY, 'build/codegen', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  const output = runNodeScript(resolvePackageFile('react-native', 'scripts/generate-codegen-artifacts.js'), [
    `--path=${MOBILE_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  for (const { name, codegenConfig } of libraries) {
    if (!codegenConfig) continue;
    assert.ok(output.includes(`Processing ${codegenConfig.name}`), `Codegen skipped ${name} on ${platform}`);
  }
}

function checkFontRegistration(): void {
  const infoPlist = readFileSync(path.join(MOBILE_DIRECTORY, 'ios/Pennant/Info.plist'), 'utf8');
  for (const fontFile of readdirSync(path.join(MOBILE_DIRECTORY, 'assets/fonts'))) {
    assert.ok(infoPlist.includes(`>fonts/${fontFile}<`), `UIAppFonts in Info.plist lacks fonts/${fontFile}`);
  }
}

const nativeLibraries = findNativeLibraries();
const autolinkingConfig: AutolinkingConfig = JSON.parse(runNodeScript(REACT_NATIVE_CLI, ['config']));

checkFontRegistration();
for (const platform of PLATFORMS) {
  checkAutolinking(autolinkingConfig, platform, nativeLibraries);
  checkCodegen(platform, nativeLibraries);
  console.log(`${platform}: autolinking and codegen pass for ${nativeLibraries.length} libraries`);
}
