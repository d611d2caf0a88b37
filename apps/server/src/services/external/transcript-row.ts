import * as z from 'zod';

const contentSchema = z.union([
  z.string(),
  z.array(
    z.looseObject({
      type: z.string(),
      text: z.string().optional(),
      id: z.string().optional(),
      tool_use_id: z.string().optional(),
      is_error: z.boolean().optional(),
    }),
  ),
]);

const tokenCountSchema = z.number().nullish();
const usageSchema = z.object({
  input_tokens: tokenCountSchema,
  output_tokens: tokenCountSchema,
  cache_read_input_tokens: tokenCountSchema,
  cache_creation_input_tokens: tokenCountSchema,
  cache_creation: z.object({ ephemeral_1h_input_tokens: z.number() }).nullish(),
});

const baseRowSchema = z.object({
  uuid: z.string(),
  timestamp: z.iso.datetime(),
  entrypoint: z.string().optional(),
});
const originSchema = z.object({ kind: z.string() }).optional();

/** The rows of a Claude Code transcript file that the server uses. Every other row fails to parse. */
export const transcriptRowSchema = z.discriminatedUnion('type', [
  baseRowSchema.extend({
    type: z.literal('user'),
    message: z.object({ role: z.string(), content: contentSchema }),
    toolUseResult: z.unknown().optional(),
    origin: originSchema,
    isMeta: z.boolean().optional(),
    isCompactSummary: z.boolean().optional(),
  }),
  baseRowSchema.extend({
    type: z.literal('assistant'),
    message: z.object({
      id: z.string(),
      role: z.string(),
      model: z.string(),
      content: contentSchema,
      usage: usageSchema,
    }),
    isApiErrorMessage: z.boolean().optional(),
  }),
  // A prompt that was typed during a turn.
  baseRowSchema.extend({
    type: z.literal('attachment'),
    attachment: z.object({ type: z.literal('queued_command'), prompt: contentSchema, origin: originSchema }),
  }),
  baseRowSchema.extend({
    type: z.literal('system'),
    subtype: z.literal('compact_boundary'),
    compactMetadata: z.object({ postTokens: z.number().optional() }).optional(),
  }),
  // Written once a tool call is permitted, before it runs.
  z.object({ type: z.literal('call-started'), timestamp: z.iso.datetime(), toolUseId: z.string() }),
]);
export type TranscriptRow = z.infer<typeof transcriptRowSchema>;

/** Text that Claude Code stores as a user message, although the user did not send it to the model. */
const GENERATED_TEXT_PATTERN =
  /^(<(bash-|local-command-|task-notification|system-reminder)|\[Request interrupted)/;

export function getContentText(content: z.infer<typeof contentSchema>): string {
  return (
    typeof content === 'string' ? content : content.flatMap(({ text }) => text ?? []).join('\n')
  ).trim();
}

function getTagText(text: string, tagName: string): string | undefined {
  return new RegExp(`<${tagName}>(.*?)</${tagName}>`, 's').exec(text)?.[1];
}

function getHumanContent(row: TranscriptRow) {
  const isHuman = (origin: z.infer<typeof originSchema>) => !origin || origin.kind === 'human';
  if (row.type === 'attachment') {
    return isHuman(row.attachment.origin) ? row.attachment.prompt : '';
  }
  const isPrompt = row.type === 'user' && isHuman(row.origin) && !row.isMeta && !row.isCompactSummary;
  return isPrompt ? row.message.content : '';
}

/** Returns what the user typed, or an empty string for any other row. */
export function getPromptText(row: TranscriptRow): string {
  const text = getContentText(getHumanContent(row));
  // A prompt command starts with <command-message>. A local one, such as /model, never reaches the model.
  if (text.startsWith('<command-message>')) {
    return `${getTagText(text, 'command-name')} ${getTagText(text, 'command-args') ?? ''}`.trim();
  }
  if (text.startsWith('<command-name>') || GENERATED_TEXT_PATTERN.test(text)) {
    return '';
  }
  return text.replace(/<\/?pasted_content id="\w+">/g, '').trim();
}
