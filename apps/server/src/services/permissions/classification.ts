import type { ActionCategory } from '@pennant/shared';

export interface ClassificationContext {
  /** Absolute paths. */
  worktree: string;
  homeDirectory: string;
  dataDirectory: string;
}

export interface Classification {
  category: ActionCategory;
  /** Short imperative description, such as "Install a package". */
  description: string;
}
