interface Subscribable {
  subscribe(listener: () => void): () => void;
}

export function subscribeToAll(sources: Subscribable[], listener: () => void): () => void {
  const unsubscribeFunctions = sources.map((source) => source.subscribe(listener));
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
