/** A failure that whoever runs the server can fix. Commands print its message without a stack. */
export class OperatorError extends Error {}
