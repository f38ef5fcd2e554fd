import assert from 'node:assert/strict';

import type { Mutation } from '@/domain/mutations';
import { listUnsentAttachments } from '@/sync/MediaUploader';
import { listRejectedMutations } from '@/sync/rejections';

import { createPhones, type Phone } from './Phone';
import { Random } from './Random';
import { createWorld, type EpisodeOptions, type World } from './World';
import {
  assertAppliedExactlyOnce,
  assertNothingLost,
  assertPhoneEqualsServer,
  assertUniqueOrderNumbers,
  listArrivals,
} from './invariants';
import { killServerMidRequest, STEP_WEIGHTS } from './steps';

const STEP_COUNT = 150;

/** Sends what `memberId` left on `phone`, and returns the rejected mutations that it shows. */
async function drainOutbox(phone: Phone, memberId: string): Promise<Mutation[]> {
  const app = await phone.openApp();
  // Signing in as a guest also merges what the guest created.
  await app.signOut();
  await phone.signIn(app, memberId);
  await app.syncNow();
  await app.engine.uploadNow();

  const { outbox } = app.store.state.getState();
  assert.deepEqual(
    outbox.filter((entry) => !entry.rejection),
    [],
  );
  assert.deepEqual(listUnsentAttachments(app.store), []);
  return listRejectedMutations(outbox).flatMap(({ mutation, dependents }) => [
    mutation,
    ...dependents,
  ]);
}

async function assertStorageEqualsServer(
  world: World,
  phone: Phone,
  memberId: string,
): Promise<void> {
  const app = await phone.openApp();
  await phone.signIn(app, memberId);
  await app.syncNow();
  phone.kill();

  const { store } = await phone.openApp();
  await store.loadHistory();
  assertPhoneEqualsServer(phone, store, await world.server.readState(memberId));
}

/** Returns the evidence that changes arrived: see `listArrivals`. */
async function verifyWorkspace(world: World, ownerId: string): Promise<unknown[]> {
  const state = await world.server.readState(ownerId);
  const mutations = state.appliedMutationIds.map(
    (id) => world.sentMutations.get(id) ?? assert.fail(`No phone sent mutation ${id}.`),
  );
  assertUniqueOrderNumbers(state);
  await assertAppliedExactlyOnce(state, mutations);
  world.counters.increment('mutations applied by the server', mutations.length);
  return listArrivals(state, mutations);
}

async function verifyOutcome(world: World, phones: Phone[], ownerIds: string[]): Promise<void> {
  const rejectedMutations = new Map<Phone, Mutation[]>();
  for (const phone of phones) {
    const mutations = [];
    for (const memberId of phone.memberIds) mutations.push(...(await drainOutbox(phone, memberId)));
    rejectedMutations.set(phone, mutations);
    world.counters.increment('rejections visible at the end', mutations.length);
  }

  const arrivals = (await Promise.all(ownerIds.map((id) => verifyWorkspace(world, id)))).flat();
  for (const [phone, mutations] of rejectedMutations) {
    assertNothingLost(phone, [...arrivals, ...mutations]);
    for (const memberId of phone.memberIds) await assertStorageEqualsServer(world, phone, memberId);
  }
}

/** Three phones start as guests and work under faults. Then the faults end and all must agree. */
export async function runEpisode(
  options: EpisodeOptions & { killsServer: boolean },
): Promise<void> {
  const { seed, server, killsServer } = options;
  const world = createWorld(options);
  const random = new Random(String(seed));
  const phones = createPhones(world, seed);
  const memberIds = await server.createWorkspace();
  const [otherWorkspaceOwnerId] = await server.createWorkspace();

  const serverKillIndex = random.pickInteger(STEP_COUNT / 2, STEP_COUNT - 1);
  for (let index = 0; index < STEP_COUNT; index++) {
    const context = {
      world,
      phones,
      memberIds,
      otherWorkspaceOwnerId,
      phone: random.pickOne(phones),
    };
    await random.pickWeighted(STEP_WEIGHTS)(context);
    if (killsServer && index === serverKillIndex) await killServerMidRequest(context);
  }

  world.areFaultsEnabled = false;
  phones.forEach((phone) => phone.memberIds.add(memberIds[0]));
  await verifyOutcome(world, phones, [memberIds[0], otherWorkspaceOwnerId]);
}
