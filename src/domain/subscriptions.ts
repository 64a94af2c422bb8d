type Unsubscribe = () => void;

/** Returns a function that calls each of `unsubscribeFunctions`, in order. */
export function combineSubscriptions(unsubscribeFunctions: Unsubscribe[]): Unsubscribe {
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
