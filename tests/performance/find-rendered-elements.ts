import { screen } from 'expo-router/testing-library';

function findHostElements() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
}

/** Returns the host elements that got new props, and so rendered, in `action`. */
export async function findRenderedElements(action: () => Promise<unknown>) {
  const previousProps = new Set(findHostElements().map(({ props }) => props));
  await action();
  return findHostElements().filter(({ props }) => !previousProps.has(props));
}

/** Returns `element` or its nearest ancestor that satisfies `isMatch`. */
export function findAncestor(element, isMatch) {
  return element === null || isMatch(element)
    ? element
    : findAncestor(element.parent, isMatch);
}
