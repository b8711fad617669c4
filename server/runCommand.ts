/** Runs a command's body, and ends a failure with its message instead of a stack. */
export function runCommand(body: () => Promise<unknown>): void {
  body().catch((error: NodeJS.ErrnoException) => {
    console.error(error.message || error.code);
    process.exit(1);
  });
}
