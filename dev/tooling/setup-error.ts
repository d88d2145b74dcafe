/** A problem with the developer's machine. Its message names the fix, and needs no stack trace. */
export class SetupError extends Error {}
