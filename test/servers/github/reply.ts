export interface Reply {
  status: number;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

export function json(body: unknown, status = 200, headers = {}): Reply {
  return {
    status,
    headers: { 'Content-Type': 'application/json; charset=utf-8', ...headers },
    body: JSON.stringify(body),
  };
}

export function failure(status: number, message: string, details = {}): Reply {
  return json({ message, documentation_url: '', ...details }, status);
}
