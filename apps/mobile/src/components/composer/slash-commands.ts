import type { SlashCommand } from '@pennant/shared';

/** The name typed so far, or null when `text` is not the start of a slash command. */
export function getSlashQuery(text: string): string | null {
  return /^\/[^\s/]*$/.test(text) ? text.slice(1).toLowerCase() : null;
}

/** Names that start with `query` come before names that only contain it. */
export function filterSlashCommands(commands: readonly SlashCommand[], query: string): SlashCommand[] {
  const getMatchIndex = (command: SlashCommand) => command.name.toLowerCase().indexOf(query);
  return [
    ...commands.filter((command) => getMatchIndex(command) === 0),
    ...commands.filter((command) => getMatchIndex(command) > 0),
  ];
}
