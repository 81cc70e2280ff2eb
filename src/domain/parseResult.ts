/** The outcome of parsing typed or imported text: a value, or a code that names the defect. */
export type ParseResult<Value, ErrorCode extends string> =
  { ok: true; value: Value } | { ok: false; error: ErrorCode };
