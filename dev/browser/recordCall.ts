declare global {
  interface Window {
    /** The calls that the fakes received, oldest first. End-to-end tests read them. */
    fakeCalls?: { name: string; args: unknown[] }[];
  }
}

export async function recordCall(name: string, ...args: unknown[]): Promise<void> {
  window.fakeCalls = [...(window.fakeCalls ?? []), { name, args }];
}
