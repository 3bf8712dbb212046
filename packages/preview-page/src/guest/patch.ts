type Method<Self> = (this: Self, ...values: never[]) => unknown;

/** Replaces a method. `original` calls the browser's own on the same object. */
export function patchMethod<Self extends object, Values extends unknown[]>(
  owner: Self,
  name: string,
  replacement: (
    self: Self,
    original: (...values: unknown[]) => unknown,
    ...values: Values
  ) => unknown,
): void {
  const method = Reflect.get(owner, name) as Method<Self> | undefined;
  if (!method) return;
  const patched = new Proxy(method, {
    apply: (target, self, values) =>
      replacement(self, (...given) => Reflect.apply(target, self, given), ...(values as Values)),
  });
  Reflect.set(owner, name, patched);
}

interface Accessors<Self> {
  get?(self: Self, original: () => unknown): unknown;
  set?(self: Self, original: (value: unknown) => void, value: unknown): void;
}

function findProperty(owner: object | null, name: string): PropertyDescriptor | undefined {
  if (!owner) return undefined;
  return (
    Object.getOwnPropertyDescriptor(owner, name) ?? findProperty(Object.getPrototypeOf(owner), name)
  );
}

/** Replaces the accessors of a property, which may be an inherited one. */
export function patchProperty<Self extends object>(
  owner: Self,
  name: string,
  { get, set }: Accessors<NoInfer<Self>>,
): void {
  const original = findProperty(owner, name);
  if (!original) return;
  const patched = { ...original };
  if (get) {
    patched.get = function (this: Self) {
      return get(this, () => original.get?.call(this));
    };
  }
  if (set) {
    patched.set = function (this: Self, value) {
      set(this, (given) => original.set?.call(this, given), value);
    };
  }
  Object.defineProperty(owner, name, patched);
}

/** Replaces a global constructor. Its prototype, and so `instanceof`, stay as they are. */
export function patchConstructor<Made extends object>(
  name: string,
  replacement: (original: (...values: unknown[]) => Made, ...values: unknown[]) => Made,
): void {
  const patched = new Proxy(Reflect.get(window, name), {
    construct: (target, values, subclass) =>
      replacement((...given) => Reflect.construct(target, given, subclass), ...values),
    apply: (target, self, values) =>
      replacement((...given) => Reflect.apply(target, self, given), ...values),
  });
  Reflect.set(window, name, patched);
}

const listeners: [type: string, listener: EventListener][] = [];

/** Hears an event before any listener of the page does. */
export function listen<Heard extends Event>(type: string, listener: (event: Heard) => void): void {
  listeners.push([type, listener as EventListener]);
}

/** Opening a document erases the window's listeners, so this follows each time one is opened. */
export function attachListeners(): void {
  listeners.forEach(([type, listener]) => window.addEventListener(type, listener, true));
}
