// The Hermes 0.12 VM on npm lacks these; the version that React Native ships has them.

declare function print(...values: unknown[]): void;

function getItemAt<Item>(this: ArrayLike<Item>, index: number): Item | undefined {
  return this[index < 0 ? this.length + index : index];
}

for (const prototype of [Array.prototype, String.prototype]) {
  Object.defineProperty(prototype, 'at', { value: getItemAt, writable: true, configurable: true });
}

Object.assign(Object, {
  hasOwn: (object: object, key: PropertyKey) => Object.prototype.hasOwnProperty.call(object, key),
});
Object.assign(globalThis, { console: { log: print, warn: print, error: print } });

export {};
