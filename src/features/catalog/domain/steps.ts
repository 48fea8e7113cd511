/** A long computation that yields wherever it can be interrupted. */
export type Steps<Value> = Generator<void, Value, void>;

/** Runs `steps` without interruption. */
export function completeSteps<Value>(steps: Steps<Value>): Value {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

const STEP_ITEM_COUNT = 100;

/** `Array.prototype.map` that can be interrupted after every 100 items. */
export function* mapInSteps<Item, Value>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Value
): Steps<Value[]> {
  const values: Value[] = [];
  for (const item of items) {
    values.push(mapItem(item, values.length));
    if (values.length % STEP_ITEM_COUNT === 0) yield;
  }
  return values;
}
