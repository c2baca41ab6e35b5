/** A page cannot reach the browser's HTTP cache or its downloads. */
export const clearTemporaryFiles = undefined;
