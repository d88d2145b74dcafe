/** A failure that the administrator can fix. The CLI prints its message without a stack trace. */
export class AdminError extends Error {}
