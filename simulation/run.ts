/** The sync fault simulation. See docs/local-data.md. */

import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { Server } from './Server';
import { Counters } from './World';
import { runEpisode } from './episode';
import { runRestoreEpisode } from './restoreEpisode';

const SHORT_MUTATION_COUNT = 1000;
const SOAK_MUTATION_COUNT = 100_000;
const MAX_SOAK_SERVER_COUNT = 3;
/** A restart takes seconds, so the soak kills the server in one episode of this many. */
const SERVER_KILL_PERIOD = 3;
const SERVER_RESTORE_PERIOD = 20;

const { values: options } = parseArgs({
  options: {
    soak: { type: 'boolean', default: false },
    seed: { type: 'string', default: '1' },
    mutations: { type: 'string' },
    servers: { type: 'string' },
  },
});
const positiveInteger = z.coerce.number().int().positive();
const mutationCount = positiveInteger.parse(
  options.mutations ?? (options.soak ? SOAK_MUTATION_COUNT : SHORT_MUTATION_COUNT),
);
const counters = new Counters();
let nextSeed = positiveInteger.parse(options.seed);

/** Runs episodes on a server and a database of its own, until the count is reached or one fails. */
async function runEpisodes(): Promise<void> {
  const server = new Server();
  let seed = nextSeed;
  try {
    await server.waitUntilReady();
    while (counters.get('mutations') < mutationCount && !process.exitCode) {
      seed = nextSeed++;
      const killsServer = options.soak && seed % SERVER_KILL_PERIOD === 0;
      const restoresServer = options.soak && seed % SERVER_RESTORE_PERIOD === 0;
      await (restoresServer ? runRestoreEpisode : runEpisode)({
        seed,
        killsServer,
        server,
        counters,
      });
      const elapsedSeconds = Math.round(process.uptime());
      console.log(
        `Seed ${seed} passed: ${counters.get('mutations')} mutations, ${elapsedSeconds} s`,
      );
    }
  } catch (error) {
    console.error(`Seed ${seed} failed:`, error);
    process.exitCode = 1;
  } finally {
    await server.stop();
  }
}

async function runSimulation(): Promise<void> {
  const defaultServerCount = options.soak
    ? Math.min(availableParallelism(), MAX_SOAK_SERVER_COUNT)
    : 1;
  const serverCount = positiveInteger.parse(options.servers ?? defaultServerCount);
  await Promise.all(Array.from({ length: serverCount }, runEpisodes));
  console.table(Object.fromEntries(Object.entries(counters.counts).sort()));
}

void runSimulation();
