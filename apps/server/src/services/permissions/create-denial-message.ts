/** What the agent is told after a denial. `userMessage` is the reason that the user gave, if any. */
export function createDenialMessage(userMessage: string | undefined): string {
  const guidance = userMessage ? `They said: ${userMessage}` : 'Do not retry it or work around the denial.';
  return `The user denied this action. ${guidance}`;
}
