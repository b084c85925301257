import { type ChunkedTask, scaleProgress } from '../runInChunks';

const CHUNK_ITEM_COUNT = 250;

export function* forEachInChunks<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): ChunkedTask<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % CHUNK_ITEM_COUNT === 0) yield index / items.length;
    visit(items[index]!, index);
  }
}

/** Runs `tasks` one after another, each as an equal share of the progress. */
export function* runInSequence(tasks: readonly ChunkedTask<void>[]): ChunkedTask<void> {
  for (const [index, task] of tasks.entries()) {
    yield* scaleProgress(task, index / tasks.length, (index + 1) / tasks.length);
  }
}
