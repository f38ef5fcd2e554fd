import { createPhones, type Phone } from './Phone';
import { createWorld, type EpisodeOptions, type World } from './World';
import {
  assertPhoneEqualsServer,
  assertRecordsRecovered,
  assertUniqueOrderNumbers,
} from './invariants';
import { editRecords, synchronize } from './steps';

const ROUND_COUNT = 4;
const MAX_WRITES_BEFORE_KILL = 20;

async function workInRounds(phones: Phone[]): Promise<void> {
  for (let round = 0; round < ROUND_COUNT; round++) {
    await Promise.all(phones.map((phone) => editRecords(phone).then(() => synchronize(phone))));
  }
}

/** The second pass brings each phone what the later ones pushed in the first. */
async function synchronizeWithoutFaults(world: World, phones: Phone[]): Promise<void> {
  world.areFaultsEnabled = false;
  for (const phone of [...phones, ...phones]) await (await phone.openApp()).syncNow();
}

/** The server loses what followed its backup, and the owner's three phones must give it back. */
export async function runRestoreEpisode(options: EpisodeOptions): Promise<void> {
  const { server, seed, counters } = options;
  const world = { ...createWorld(options), areFaultsEnabled: false };
  const phones = createPhones(world, seed);
  const [ownerId] = await server.createWorkspace();
  for (const phone of phones) await phone.signIn(await phone.openApp(), ownerId);

  await workInRounds(phones);
  await server.killAndRestart('backup');
  await workInRounds(phones);
  // Only the last phone has every change, so the others resend outdated copies.
  for (const phone of phones) await synchronize(phone);
  const stateBeforeRestore = await server.readState(ownerId);

  await server.killAndRestart('restore');
  counters.increment('server restores');
  world.areFaultsEnabled = true;
  phones.forEach((phone) =>
    phone.scheduleKill(phone.random.pickInteger(0, MAX_WRITES_BEFORE_KILL)),
  );
  await Promise.all(phones.map(synchronize));
  await synchronizeWithoutFaults(world, phones);

  const state = await server.readState(ownerId);
  assertRecordsRecovered(stateBeforeRestore, state);
  assertUniqueOrderNumbers(state);
  for (const phone of phones) assertPhoneEqualsServer(phone, (await phone.openApp()).store, state);
}
