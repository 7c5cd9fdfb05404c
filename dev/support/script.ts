import {constants} from 'node:os';

/** An error whose message tells the developer what to do. It is printed without a stack trace. */
export class ScriptError extends Error {}

/** Runs a script's entry function. Signals and errors end it through `process.exit`, which stops its child processes. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  main().catch((error: unknown) => {
    console.error(
      error instanceof ScriptError ? `\n${error.message}\n` : error,
    );
    process.exit(1);
  });
}
