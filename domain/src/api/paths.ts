export const API_PREFIX = '/api/v1';
export const SOCKET_PATH = `${API_PREFIX}/ws`;
/** The close code of a socket whose token is refused or whose sign-in has ended. */
export const SOCKET_REFUSED = 4401;
/** The close code of a socket that made room for a newer one of the same user. */
export const SOCKET_REPLACED = 4429;
export const PATH_PARAMETER = /\{(\w+)\}/g;

export function splitRoute(key: string): { method: string; path: string } {
  const [method = '', path = ''] = key.split(' ');
  return { method, path };
}
