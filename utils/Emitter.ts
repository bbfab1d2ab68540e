export type Unsubscribe = () => void;

export interface Subscribable<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

/** Calls its listeners synchronously, in subscription order. */
export class Emitter<Event = void> implements Subscribable<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}
