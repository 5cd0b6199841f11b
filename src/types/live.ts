/** Starts a listener and returns what ends it. */
export type Watch<Value> = (onValue: (value: Value) => void, onError: (error: Error) => void) => () => void;

export interface Live<Value> {
  /** The last value that the server confirmed. It stays through an outage. */
  data: Value | undefined;
  /** `offline` also covers a network that is up while Firebase stays silent. */
  status: 'loading' | 'ready' | 'offline' | 'error';
  /** A `Refusal` when the rules said no. */
  error: Error | null;
  retry: () => void;
}

export interface Paged<Item> extends Live<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}
