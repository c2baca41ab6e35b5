/** A phone app's code is installed with it, so there is nothing to store. */
export function enableOfflineStart(): void {}
