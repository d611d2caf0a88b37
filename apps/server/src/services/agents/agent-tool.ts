import type * as z from 'zod';

/** A tool that the server provides to every agent, such as `record_finding`. */
export interface AgentTool<Shape extends z.ZodRawShape = z.ZodRawShape> {
  name: string;
  description: string;
  inputSchema: z.ZodObject<Shape>;
  /** Returns the text that the agent receives. A thrown error reaches the agent as a failed call. */
  execute(input: z.output<z.ZodObject<Shape>>): string;
}
