/** For best-effort effects, such as haptics, that a device may lack and a run does not need. */
export const ignoreRejection = (promise: Promise<unknown>): void => {
  promise.catch(() => undefined);
};
