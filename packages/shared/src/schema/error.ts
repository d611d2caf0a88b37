import * as z from 'zod';

/** The HTTP status of every error code. The app maps each code to a translated sentence. */
export const ERROR_STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_pairing_code: 401,
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  storage_full: 507,

  repo_not_found: 400,
  repo_has_no_commits: 400,
  branch_not_found: 400,
  worktree_not_found: 400,
  unknown_model: 400,
  unsupported_attachment: 400,
  agent_not_installed: 409,
  program_not_installed: 409,
  machine_offline: 409,

  already_decided: 409,
  already_answered: 409,
  allow_rule_not_permitted: 409,
  idempotency_key_reused: 409,
  message_already_delivered: 409,
  follow_up_unavailable: 409,
  session_active: 409,
  session_archived: 409,
  session_in_terminal: 409,
  session_not_resumable: 409,

  worktree_missing: 409,
  worktree_has_ignored_files: 409,
  nothing_to_commit: 409,
  detached_head: 409,
  remote_not_configured: 409,
  push_rejected: 409,
  git_failed: 409,

  run_at_in_past: 400,
  schedule_not_pending: 409,
  terminal_limit_reached: 429,
  wake_subnet_unreachable: 409,
  push_not_configured: 409,
  push_device_not_registered: 409,
  push_delivery_failed: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

/** `code` is an open string because a newer server can send a code that this client does not know. */
export const errorBodySchema = z.looseObject({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** An expected failure that a server returns in the API's error shape. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  /** Sent beside `error` in the response body, such as the final `permission` of a 409. */
  readonly details: Record<string, unknown>;

  constructor(code: ErrorCode, message: string, details: Record<string, unknown> = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }

  get status(): number {
    return ERROR_STATUS_BY_CODE[this.code];
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message }, ...this.details };
  }
}
