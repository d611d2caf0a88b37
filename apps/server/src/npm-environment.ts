type Environment = Record<string, string | undefined>;

const NPM_VARIABLE_PATTERN =
  /^(npm_(package_.*|lifecycle_.*|command|(node_)?execpath|config_(loglevel|user_agent|(local_|global_)?prefix))|INIT_CWD)$/;

/** npm prepends each ancestor's node_modules/.bin to PATH, and then its own node-gyp-bin. */
const NPM_PATH_PREFIX_PATTERN = /^([^:]*\/node_modules\/\.bin:)+[^:]*\/node-gyp-bin:/;

/**
 * Undoes what `npm run` adds to the environment. Agents and terminals would otherwise find this checkout's
 * programs before the user's, and their own npm would take this checkout's settings.
 */
export function removeNpmVariables(environment: Environment): Environment {
  if (environment.npm_lifecycle_event === undefined) {
    return environment;
  }
  return {
    ...Object.fromEntries(Object.entries(environment).filter(([name]) => !NPM_VARIABLE_PATTERN.test(name))),
    PATH: environment.PATH?.replace(NPM_PATH_PREFIX_PATTERN, ''),
  };
}
