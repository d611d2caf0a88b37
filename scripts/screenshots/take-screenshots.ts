import { mkdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import pLimit from 'p-limit';

import { launchBrowser } from '../../e2e/support/browser';
import { startPreview } from '../../e2e/support/preview-server';
import { captureScene } from './capture-scene';
import { renderContactSheet } from './contact-sheet';
import { renderOverview } from './overview';
import { FLEET_SCENES } from './scenes/fleet';
import { LAUNCH_SCENES } from './scenes/launch';
import { NOTE_SCENES } from './scenes/notes';
import { ONBOARDING_SCENES } from './scenes/onboarding';
import { RESULT_SCENES } from './scenes/result';
import { SESSION_SCENES } from './scenes/session';
import { SETTINGS_SCENES } from './scenes/settings';
import { USAGE_SCENES } from './scenes/usage';
import type { Step } from './steps';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const OVERVIEW_PATH = path.join(ROOT_DIRECTORY, 'docs/images/overview.png');

const SCENES = {
  ...ONBOARDING_SCENES,
  ...FLEET_SCENES,
  ...SESSION_SCENES,
  ...RESULT_SCENES,
  ...LAUNCH_SCENES,
  ...NOTE_SCENES,
  ...USAGE_SCENES,
  ...SETTINGS_SCENES,
};

const namePatterns = process.argv.slice(2).map((pattern) => new RegExp(pattern));
const isSelected = (name: string) =>
  namePatterns.length === 0 || namePatterns.some((pattern) => pattern.test(name));

const selectedScenes = Object.entries(SCENES).filter(([name]) => isSelected(name));
if (selectedScenes.length === 0 && !isSelected('overview')) {
  console.error(
    `No scene matches ${namePatterns.join(' ')}. Scenes: overview, ${Object.keys(SCENES).join(', ')}`,
  );
  process.exit(1);
}

const preview = await startPreview();
const browser = await launchBrowser();

async function writeImage(filePath: string, image: Buffer): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, image);
}

/** Returns the scene's console errors and accessibility problems. */
async function writeScene(name: string, steps: Step[]): Promise<string[]> {
  const { screenshots, problems } = await captureScene(browser, preview.url, steps);
  for (const { variant, image } of screenshots) {
    await writeImage(path.join(OUTPUT_DIRECTORY, name, `${variant.name}.png`), image);
  }
  await writeImage(
    path.join(OUTPUT_DIRECTORY, `${name}.png`),
    await renderContactSheet(browser, screenshots),
  );
  return problems;
}

try {
  if (isSelected('overview')) await writeImage(OVERVIEW_PATH, await renderOverview(browser, preview.url));
  await pLimit(availableParallelism()).map(selectedScenes, async ([name, steps]) => {
    const problems = await writeScene(name, steps).catch((error: Error) => [error.message]);
    console.log([name, ...problems].join('\n  '));
    if (problems.length > 0) process.exitCode = 1;
  });
} finally {
  await browser.close();
  await preview.close();
}
