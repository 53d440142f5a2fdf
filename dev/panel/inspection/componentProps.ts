interface Fiber {
  memoizedProps: Record<string, unknown> | null;
  return: Fiber | null;
}

/**
 * Lists the values of `propName` on the components that enclose `element`, nearest first.
 * It reads React's tree because react-native-web leaves phone-only props out of the DOM.
 */
export function listEnclosingProps<Value>(element: Element, propName: string): Value[] {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  const values: Value[] = [];
  for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
    const value = fiber.memoizedProps?.[propName];
    if (value !== undefined) values.push(value as Value);
  }
  return values;
}
