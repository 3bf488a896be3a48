import path from 'node:path';

/** npm runs scripts in the project's root and stores the caller's directory in INIT_CWD. */
export function resolvePathOption(name: string, value: string | undefined) {
  if (value === undefined) {
    throw new Error(`--${name} is required`);
  }
  return path.resolve(process.env.INIT_CWD ?? '', value);
}

/** Prints an error from `runMain` with `usage`, and without a stack trace. */
export async function runCommand(usage: string, runMain: () => unknown) {
  try {
    await runMain();
  } catch (error) {
    console.error(`${error}\nUsage: ${usage}`);
    process.exitCode = 1;
  }
}
