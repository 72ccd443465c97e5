/** Runs a command-line entry point. A failure prints its message without a stack trace and exits with 1. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
