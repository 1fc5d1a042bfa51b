/** Returns `enqueueTask(task)`, which runs async tasks one at a time and settles as `task` does. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller handles a rejection through `result`; the queue only needs it settled.
    lastTask = result.catch(() => {});
    return result;
  };
}
