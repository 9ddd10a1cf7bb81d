// All that the server's compiler sees of this folder, which keeps the browser's globals out of it.

/** An expression that makes a `PageAgent`. */
export const agentSource: string;
