/** Mounted once while an agent is signed in. */
export function useLeadSync(): void {}
