import { getErrorMessage } from '@/core/errors/get-error-message';

/** Runs `main`. If it fails, prints the message alone and exits with code 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  });
}
