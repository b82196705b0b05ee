/** A fault that whoever runs a command can mend. Its message is the one line that says how. */
export class SetupError extends Error {}
