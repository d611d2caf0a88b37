const BUILD_TASK =
  /^(build|rebuild|compile|bundle|all|tests?|unit|spec|e2e|integration|coverage|cov|lint|eslint|stylelint|vet|clippy|format|fmt|prettier|type-?checks?|types|tsc|mypy|checks?|verify|validate|ci|jest|vitest)([:_.-][\w:.-]+)?$/;
const DEPLOYMENT_TASK = /deploy|publish|release|upload|push|ship|migrat|seed|reset|drop/;

/** True for the well-known names of package scripts and make targets that build, test or check. */
export function isBuildTaskName(name: string): boolean {
  return BUILD_TASK.test(name) && !DEPLOYMENT_TASK.test(name);
}

export function isDeploymentTaskName(name: string): boolean {
  return DEPLOYMENT_TASK.test(name);
}
