import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { SecureStorage } from '@/adapters/secureStorage';
import { ApiError, isConnectionError } from '@/api/ApiError';
import type { AccessTokenProvider, ApiClient } from '@/api/client';
import type { components } from '@/api/schema';
import { TaskQueue } from '@/store/storage/TaskQueue';

const SESSION_KEY = 'session';

const sessionSchema = z.object({
  userId: z.string(),
  workspaceId: z.string(),
  memberId: z.string(),
  email: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  /** When it is not `active`, the data and the outbox stay, and nothing syncs until a sign-in. */
  status: z.enum(['active', 'session_expired', 'member_removed']),
  /** The unfinished step of moving the guest's data into this account. It resumes after a kill. */
  guestMergeStep: z.enum(['copy', 'erase']).nullable(),
});

export type Session = z.infer<typeof sessionSchema>;

type RefreshResponse = components['schemas']['Session'];

/** A session that cannot be read counts as signed out: its data returns at the next sign-in. */
async function readSession(secureStorage: SecureStorage): Promise<Session | null> {
  try {
    return sessionSchema.parse(JSON.parse((await secureStorage.getItem(SESSION_KEY)) ?? ''));
  } catch {
    return null;
  }
}

/** Keeps the session in secure storage, and refreshes its tokens one request at a time. */
export class SessionManager {
  readonly state = createStore<{ session: Session | null }>(() => ({ session: null }));
  private readonly queue = new TaskQueue();

  constructor(
    private readonly secureStorage: SecureStorage,
    private readonly anonymousClient: ApiClient,
  ) {}

  get session(): Session | null {
    return this.state.getState().session;
  }

  async loadSession(): Promise<void> {
    this.state.setState({ session: await readSession(this.secureStorage) });
  }

  /** Null signs out. */
  saveSession(session: Session | null): Promise<void> {
    return this.queue.run(() => this.writeSession(session));
  }

  /** Provides the token of whoever is signed in. */
  createTokenProvider(): AccessTokenProvider {
    return {
      getAccessToken: async () => this.session?.accessToken ?? null,
      refreshAccessToken: (token) => this.refreshAccessToken(this.session?.memberId, token),
    };
  }

  /** Provides only the token of `memberId`, so that no outbox reaches another workspace. */
  createMemberTokenProvider(memberId: string): AccessTokenProvider {
    return {
      getAccessToken: async () => this.requireActiveSession(memberId).accessToken,
      refreshAccessToken: (token) => this.refreshAccessToken(memberId, token),
    };
  }

  private refreshAccessToken(memberId: string | undefined, refusedToken: string): Promise<string> {
    return this.queue.run(async () => {
      const session = this.requireActiveSession(memberId);
      if (session.accessToken === refusedToken) await this.refreshTokens(session);
      return this.requireActiveSession(memberId).accessToken;
    });
  }

  private requireActiveSession(memberId: string | undefined): Session {
    const session = this.session?.memberId === memberId ? this.session : null;
    if (session?.status === 'active') return session;
    const message = `Member ${memberId} has no active session.`;
    throw new ApiError(session?.status ?? 'session_expired', message, { status: 401 });
  }

  private async refreshTokens(session: Session): Promise<void> {
    let changes: Partial<Session>;
    try {
      const body = { refresh: session.refreshToken };
      const { data } = await this.anonymousClient.post<RefreshResponse>('/auth/refresh', body);
      changes = { accessToken: data.access, refreshToken: data.refresh };
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401 || isConnectionError(error))
        throw error;
      changes = { status: error.code === 'member_removed' ? error.code : 'session_expired' };
    }
    await this.writeSession({ ...session, ...changes });
  }

  private async writeSession(session: Session | null): Promise<void> {
    if (session) await this.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
    else await this.secureStorage.removeItem(SESSION_KEY);
    this.state.setState({ session });
  }
}
