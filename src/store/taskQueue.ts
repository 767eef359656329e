import type { WriteOutcome } from './types';

/** Runs asynchronous tasks one at a time, in the order of the calls. */
export function createTaskQueue() {
  let previousTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  }

  /** Maps a rejection of `task` to `writeFailed`, and completion without a value to `written`. */
  function enqueueWrite(task: () => Promise<WriteOutcome | void>): Promise<WriteOutcome> {
    return enqueueTask(task).then(
      (outcome) => outcome ?? 'written',
      () => 'writeFailed',
    );
  }

  return { enqueueTask, enqueueWrite };
}
