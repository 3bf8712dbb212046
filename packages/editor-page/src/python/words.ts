export const CONSTANTS = ['True', 'False', 'None'];

export const KEYWORDS = `and as assert async await break class continue def del elif else except
  finally for from global if import in is lambda nonlocal not or pass raise return try while with
  yield`.split(/\s+/);

/** The keywords that are valid inside brackets. */
export const EXPRESSION_KEYWORDS =
  'and async await else for from if in is lambda not or yield'.split(' ');
