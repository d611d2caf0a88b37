export function withTimeout<Value>(promise: Promise<Value>, timeoutMs: number, error: Error): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(error), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
