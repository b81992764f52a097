export type Unsubscribe = () => void;

/** An observable value, in the shape that React's `useSyncExternalStore` reads. */
export interface Store<State> {
  getState: () => State;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface WritableStore<State> extends Store<State> {
  setState: (state: State) => void;
}

export function createStore<State>(initialState: State): WritableStore<State> {
  const listeners = new Set<() => void>();
  let currentState = initialState;
  return {
    getState: () => currentState,
    setState: (state) => {
      currentState = state;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
