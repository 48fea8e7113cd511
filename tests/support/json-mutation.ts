import fc from 'fast-check';

export interface JsonMutation {
  /** Selects the node to replace, modulo the node count. */
  readonly nodeIndex: number;
  /** Undefined removes an object's property. */
  readonly value: unknown;
}

export const jsonMutationArbitrary: fc.Arbitrary<JsonMutation> = fc.record({
  nodeIndex: fc.nat(),
  value: fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, null, '', '0', -1, 1e9, [], {}, '__proto__')
  ),
});

/** Replaces one node of a JSON document. */
export function mutateJson(
  text: string,
  { nodeIndex, value }: JsonMutation
): string {
  let nodeCount = 0;
  JSON.parse(text, () => (nodeCount += 1));
  let remainingCount = nodeIndex % nodeCount;
  const mutated = JSON.parse(text, (_, node) =>
    remainingCount-- === 0 ? value : node
  );
  return JSON.stringify(mutated) ?? '';
}
