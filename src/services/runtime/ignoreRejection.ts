/** For a native call whose failure the caller can neither fix nor usefully report. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
