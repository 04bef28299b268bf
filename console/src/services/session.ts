import type { Tokens } from '@rel/domain/api/accounts';
import type { TokenStore } from '@rel/domain/client/http';
import { create } from 'zustand';

const KEY = 'staff-sign-in';

function read(): Tokens | null {
  try {
    return JSON.parse(localStorage.getItem(KEY) ?? '') as Tokens;
  } catch {
    return null;
  }
}

export const useSignedIn = create<boolean>(() => read() !== null);

export function storeTokens(tokens: Tokens | null): void {
  if (tokens) localStorage.setItem(KEY, JSON.stringify(tokens));
  else localStorage.removeItem(KEY);
  useSignedIn.setState(tokens !== null, true);
}

addEventListener('storage', () => useSignedIn.setState(read() !== null, true));

export const tokenStore: TokenStore = { read, write: storeTokens, refused: () => storeTokens(null) };
