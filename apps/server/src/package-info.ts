import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import packageJson from '../package.json';

export const SERVER_VERSION = packageJson.version;

/** Resolved by package name, because this module's own location differs between the source and the bundle. */
export const SERVER_PACKAGE_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('@pennant/server/package.json'),
);
