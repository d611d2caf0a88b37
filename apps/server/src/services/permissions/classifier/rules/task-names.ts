const BUILD_TASK =
  /^(build|rebuild|compile|bundle|all|tests?|unit|spec|e2e|integration|coverage|cov|lint|eslint|stylelint|vet|clippy|format|fmt|prettier|type-?checks?|types|tsc|mypy|checks?|verify|validate|ci|jest|vitest)([:_.-][\w:.-]+)?$/;
const OUTWARD_TASK = /deploy|publish|release|upload|push|ship|migrat|seed|reset|drop/;
const TEST_TASK =
  /^(tests?|unit|spec|e2e|coverage|jest|vitest)([:_.-](?!lint|types?|build|format)[\w:.-]+)?$/;

/** True for the well-known names of package scripts and make targets that build, test or check. */
export function isBuildTaskName(name: string): boolean {
  return BUILD_TASK.test(name) && !OUTWARD_TASK.test(name);
}

export function isOutwardTaskName(name: string): boolean {
  return OUTWARD_TASK.test(name);
}

export function isTestTaskName(name: string): boolean {
  return TEST_TASK.test(name);
}
