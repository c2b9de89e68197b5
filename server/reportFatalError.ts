/** Prints why a command failed. Only an unexpected error, one without a `code`, shows its stack. */
export function reportFatalError(error: unknown): void {
  console.error(error instanceof Error && 'code' in error ? `error: ${error.message}` : error);
  process.exitCode = 1;
}
