/** Stops a command with the cause of the failure and no stack trace. */
export function exitWithMessage(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
