/**
 * Returns a function that runs `task` at once. Calls made while `task` runs, or within
 * `intervalMs` of its end, are merged into one further run.
 */
export function coalesceCalls(task: () => Promise<unknown>, intervalMs: number): () => void {
  let isBusy = false;
  let hasPendingCall = false;

  function endInterval(): void {
    isBusy = false;
    if (hasPendingCall) requestRun();
  }

  function requestRun(): void {
    if (isBusy) {
      hasPendingCall = true;
      return;
    }
    isBusy = true;
    hasPendingCall = false;
    void task().finally(() => setTimeout(endInterval, intervalMs));
  }

  return requestRun;
}
