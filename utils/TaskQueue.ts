/** Runs asynchronous tasks one at a time, in call order. A failed task does not block the next. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<T>(task: () => Promise<T>): Promise<T> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
