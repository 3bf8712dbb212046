export const CONSTANTS = ['True', 'False', 'None'];

export const KEYWORDS = `and as assert async await break class continue def del elif else except
  finally for from global if import in is lambda nonlocal not or pass raise return try while with
  yield`.split(/\s+/);
