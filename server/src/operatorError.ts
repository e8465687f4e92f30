/** A failure that whoever runs the command can mend: its message is shown without a stack. */
export class OperatorError extends Error {}

/** Runs a command's body, and exits with 1 on failure. */
export function runCommand(body: () => Promise<void>): void {
  body().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  });
}
