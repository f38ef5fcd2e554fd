import type { Mutation } from '@/domain/mutations';

import type { Server } from './Server';

const START_TIME = Date.UTC(2026, 0, 15);

/** Counts what happened, by name, so that the report shows that each fault was exercised. */
export class Counters {
  readonly counts: Record<string, number> = {};

  increment(name: string, amount = 1): void {
    this.counts[name] = this.get(name) + amount;
  }

  get(name: string): number {
    return this.counts[name] ?? 0;
  }
}

/** What the phones of one episode share. */
export interface World {
  server: Server;
  counters: Counters;
  /** Every mutation that a phone put in a request, by `mutationId`. */
  sentMutations: Map<string, Mutation>;
  /** Milliseconds since 1970. Each reading advances it, so each `createdAt` is unique. */
  time: number;
  areFaultsEnabled: boolean;
}

export interface EpisodeOptions extends Pick<World, 'server' | 'counters'> {
  seed: number;
}

export function createWorld({ server, counters }: EpisodeOptions): World {
  return { server, counters, sentMutations: new Map(), time: START_TIME, areFaultsEnabled: true };
}
