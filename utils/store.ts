import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

/** A zustand store without `setState`. Components read it with `useStore(store, selector)`. */
export type ReadableStore<State> = Omit<StoreApi<State>, 'setState'>;

/** Returns `previousValue` when it is shallowly equal to `value`, so that no selector reports a change. */
export function reuseIfEqual<Value>(previousValue: Value | undefined, value: Value): Value {
  return previousValue !== undefined && shallow(previousValue, value) ? previousValue : value;
}
