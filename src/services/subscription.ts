import type { Cancel } from '@/ports/clock';
import type { Watch } from '@/ports/system';

interface Subscription {
  remove(): void;
}

export function cancelling(...subscriptions: Subscription[]): Cancel {
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Joins a platform's "read it now" and "tell me of changes" into one watch. */
export function watching<T>(
  read: () => Promise<T>,
  subscribe: (listener: (value: T) => void) => Subscription,
): Watch<T> {
  return (listener) => {
    let readIsStale = false;
    const subscription = subscribe((value) => {
      readIsStale = true;
      listener(value);
    });
    void read().then((value) => {
      if (!readIsStale) listener(value);
    });
    return () => {
      readIsStale = true;
      subscription.remove();
    };
  };
}
