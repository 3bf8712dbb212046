// css-tree ships no types. These are the parts that the resolver uses.

declare module 'css-tree/tokenizer' {
  export const tokenTypes: Record<
    | 'AtKeyword'
    | 'Function'
    | 'LeftCurlyBracket'
    | 'LeftParenthesis'
    | 'RightParenthesis'
    | 'Semicolon'
    | 'String'
    | 'Url',
    number
  >;
  export function tokenize(
    source: string,
    onToken: (type: number, start: number, end: number) => void,
  ): void;
}

declare module 'css-tree/utils' {
  export const string: { decode(token: string): string };
  export const url: { decode(token: string): string };
}
