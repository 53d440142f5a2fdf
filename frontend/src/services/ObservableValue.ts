export interface ReadonlyObservableValue<Value> {
  get: () => Value;
  /** Calls `listener` after each change. Returns the function that unsubscribes. */
  subscribe: (listener: (value: Value) => void) => () => void;
}

export class ObservableValue<Value> implements ReadonlyObservableValue<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  get = (): Value => this.value;

  set = (value: Value): void => {
    if (value === this.value) return;
    this.value = value;
    for (const listener of this.listeners) listener(value);
  };

  subscribe = (listener: (value: Value) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
