import type { z } from 'zod';

/** A fault in the environment or the arguments, which the operator can correct. */
export class StartupError extends Error {}

/** Runs an entry point. A `StartupError` ends the process with one line instead of a stack trace. */
export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
  try {
    await start();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

/** Parses named settings. The error names each invalid setting, with `namePrefix` before its name. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  values: Record<string, unknown>,
  namePrefix = '',
): z.output<Schema> {
  const presentValues = Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== ''),
  );
  const result = schema.safeParse(presentValues);
  if (result.success) {
    return result.data;
  }
  const descriptions = result.error.issues.map(issue => {
    const name = issue.path.join('.');
    const description =
      presentValues[name] === undefined
        ? 'is required'
        : `is invalid: ${issue.message}`;
    return `${namePrefix}${name} ${description}`;
  });
  throw new StartupError(descriptions.join('; '));
}
