/**
 * The runtime shares its globals with the user's scripts, where `const URL = …` or
 * `function Map() {…}` is ordinary. The build binds these names, throughout the runtime, to the
 * values they had before any such script ran.
 */
export const {
  Blob,
  Date,
  Element,
  Event,
  FormData,
  Image,
  Map,
  Node,
  Promise,
  Proxy,
  Request,
  Response,
  Set,
  Storage,
  URL,
  WeakMap,
  clearTimeout,
  history,
  performance,
  queueMicrotask,
  setTimeout,
} = window;
