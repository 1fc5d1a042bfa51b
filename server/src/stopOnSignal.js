/** Calls `stop` once on SIGINT or SIGTERM, then exits. Returns a function that does the same. */
export function stopOnSignal(stop) {
  let isStopping = false;

  async function stopAndExit() {
    // A terminal and npm both forward Ctrl-C, so the signal can arrive twice.
    if (isStopping) return;
    isStopping = true;
    await stop();
    process.exit(0);
  }

  process.on('SIGINT', stopAndExit);
  process.on('SIGTERM', stopAndExit);
  return stopAndExit;
}
