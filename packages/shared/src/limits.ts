const KIB = 1024;
const MIB = 1024 * KIB;

export const API_VERSION = 1;
export const DEFAULT_PORT = 7420;

/** Maximum length of a prompt, message, answer or shell command. */
export const MAX_TEXT_LENGTH = 20_000;
export const MAX_NAME_LENGTH = 200;
export const MAX_PATH_LENGTH = 4096;
export const MAX_JSON_BODY_BYTES = MIB;
export const MAX_ATTACHMENT_BYTES = 10 * MIB;
export const MAX_ATTACHMENT_COUNT = 5;
export const MAX_EVENT_PAGE_COUNT = 200;
export const MAX_EVENT_PAGE_BYTES = 512 * KIB;
export const MAX_INLINE_EVENT_BYTES = 16 * KIB;
export const MAX_STORED_EVENT_BYTES = 10 * MIB;

/** Lifetime of an unanswered request in a session launched with `expireUnansweredRequests`. */
export const REQUEST_EXPIRY_MS = 10 * 60_000;
