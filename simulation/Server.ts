import { type ChildProcessByStdio, spawn } from 'node:child_process';
import { once } from 'node:events';
import { Agent } from 'node:http';
import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';

import { create } from 'axios';

import type { Member } from '@/domain/records';
import type { RecordsByCollection } from '@/store/records/collections';
import type { SignIn } from '@/sync/DataLayer';

const START_TIMEOUT_MS = 600_000;

export interface ServerState {
  records: RecordsByCollection;
  /** In commit order. */
  appliedMutationIds: string[];
}

export type MemberIds = [ownerId: string, firstTechnicianId: string, secondTechnicianId: string];

/** The real server on a temporary database, run by server/dev/simulation. */
export class Server {
  url = '';
  private readonly process: ChildProcessByStdio<Writable, Readable, null> = spawn(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'dev.simulation'],
    { stdio: ['pipe', 'pipe', 'inherit'] },
  );
  private readonly exited = once(this.process, 'exit');
  private readonly outputLines = createInterface(this.process.stdout)[Symbol.asyncIterator]();
  // A kept-alive connection would not survive a kill.
  private readonly client = create({ httpAgent: new Agent({ keepAlive: false }), proxy: false });

  async waitUntilReady(): Promise<void> {
    const line = await this.outputLines.next();
    if (line.done) throw new Error('The server exited. Check DATABASE_URL.');
    this.url = line.value;
    this.client.defaults.baseURL = this.url;
    await this.client.get('/health', { timeout: START_TIMEOUT_MS });
  }

  /** Sends SIGKILL, runs `databaseCommand`, and resolves once a new process answers. */
  async killAndRestart(databaseCommand: 'none' | 'backup' | 'restore' = 'none'): Promise<void> {
    this.process.stdin.write(`${databaseCommand}\n`);
    await this.waitUntilReady();
  }

  async stop(): Promise<void> {
    this.process.stdin.end();
    await this.exited;
  }

  async createWorkspace(): Promise<MemberIds> {
    return (await this.client.post('/simulation/workspaces')).data;
  }

  async createSession(memberId: string): Promise<SignIn> {
    return (await this.client.post(`/simulation/members/${memberId}/sessions`)).data;
  }

  async updateMember(
    memberId: string,
    fields: Partial<Pick<Member, 'active' | 'permissions'>>,
  ): Promise<void> {
    await this.client.patch(`/simulation/members/${memberId}`, fields);
  }

  async readState(memberId: string): Promise<ServerState> {
    return (await this.client.get(`/simulation/members/${memberId}`)).data;
  }
}
