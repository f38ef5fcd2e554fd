/** The events of an episode: what users do, and what goes wrong. */

import { setTimeout } from 'node:timers/promises';

import { PERMISSIONS } from '@/domain/permissions';
import { createGuestWorkspace } from '@/store/guestWorkspace';
import { discardMutation, listRejectedMutations, resubmitMutation } from '@/sync/rejections';

import type { Phone } from './Phone';
import type { MemberIds } from './Server';
import type { World } from './World';
import { assertPhoneEqualsServer } from './invariants';
import { generateMutation } from './mutations';

const MAX_EDITS_PER_STEP = 10;
const MAX_SERVER_KILL_DELAY_MS = 80;

interface StepContext {
  world: World;
  phone: Phone;
  phones: Phone[];
  /** The members of the workspace that the phones share. */
  memberIds: MemberIds;
  otherWorkspaceOwnerId: string;
}

type Step = (context: StepContext) => Promise<unknown> | void;

export async function editRecords(phone: Phone): Promise<void> {
  const { random } = phone;
  for (let editCount = random.pickInteger(1, MAX_EDITS_PER_STEP); editCount > 0; editCount--) {
    await phone.tryAction(async (app) => {
      const { store } = app;
      if (!store.hasWorkspace) {
        await createGuestWorkspace(store, {
          lineOfWork: 'automotive',
          locale: 'pt-BR',
          timeZone: 'America/Sao_Paulo',
        });
      }
      const input = generateMutation(store, random);
      for (const { id } of (input?.type === 'saveOrder' && input.attachments) || []) {
        await store.files.save(id, { uri: `file:///${id}.txt`, mime: 'text/plain' });
      }
      if (input) await phone.dispatchMutation(app, input);
    });
  }
}

export function synchronize(phone: Phone): Promise<void> {
  return phone.tryAction((app) => app.syncNow());
}

const synchronizeAndCompare: Step = ({ world, phone }) =>
  phone.tryAction(async (app) => {
    const { session } = app.sessions;
    if (session && session.status !== 'active') await phone.signIn(app, session.memberId);
    await app.syncNow();
    const state = await world.server.readState(app.store.identity.memberId);
    assertPhoneEqualsServer(phone, app.store, state);
    await app.engine.uploadNow();
  });

const editAndSynchronizeAtOnce: Step = async ({ phones }) => {
  await Promise.all(phones.map(editRecords));
  await Promise.all(
    phones.flatMap((phone) => [synchronize(phone), setTimeout(1, phone).then(editRecords)]),
  );
};

const signInIfGuest: Step = ({ phone, phones, memberIds }) =>
  phone.tryAction(async (app) => {
    if (app.store.isGuest)
      await phone.signIn(app, memberIds[phones.indexOf(phone)] ?? memberIds[0]);
  });

const switchAccount: Step = ({ world, phone, memberIds, otherWorkspaceOwnerId }) =>
  phone.tryAction(async (app) => {
    world.counters.increment('account switches');
    if (phone.random.pickBoolean(30)) await app.signOut();
    else await phone.signIn(app, phone.random.pickOne([...memberIds, otherWorkspaceOwnerId]));
  });

const resolveRejection: Step = ({ world, phone }) =>
  phone.tryAction(async ({ store }) => {
    await store.loadHistory();
    const rejected = phone.random.pickOne(listRejectedMutations(store.state.getState().outbox));
    if (!rejected) return;
    if (phone.random.pickBoolean()) {
      world.counters.increment('rejections resubmitted');
      return resubmitMutation(store, rejected.mutation.mutationId);
    }
    world.counters.increment('rejections discarded');
    const text = JSON.stringify(rejected);
    const { expectedMarkers } = phone.disk;
    [...expectedMarkers]
      .filter((marker) => text.includes(marker))
      .forEach((marker) => expectedMarkers.delete(marker));
    return discardMutation(store, rejected.mutation.mutationId);
  });

const changePermissions: Step = ({ world, phone, memberIds: [, ...technicianIds] }) => {
  world.counters.increment('permission changes');
  const permissions = PERMISSIONS.filter(() => phone.random.pickBoolean(70));
  return world.server.updateMember(phone.random.pickOne(technicianIds), { permissions });
};

const suspendMember: Step = async ({ world, phone, phones, memberIds: [, ...technicianIds] }) => {
  world.counters.increment('members removed and readmitted');
  const memberId = phone.random.pickOne(technicianIds);
  await world.server.updateMember(memberId, { active: false });
  await Promise.all(phones.map(synchronize));
  await world.server.updateMember(memberId, { active: true });
};

export const killServerMidRequest: Step = async ({ world, phone, phones }) => {
  world.counters.increment('server kills');
  await Promise.all(phones.map(editRecords));
  const delayMs = phone.random.pickInteger(0, MAX_SERVER_KILL_DELAY_MS);
  await Promise.all([
    ...phones.map(synchronize),
    setTimeout(delayMs).then(() => world.server.killAndRestart()),
  ]);
};

/** Half of the counts are small, to hit a save; the others reach into a pull or a guest merge. */
function pickWriteCount({ random }: Phone): number {
  return random.pickInteger(0, random.pickBoolean() ? 8 : 50);
}

export const STEP_WEIGHTS: [number, Step][] = [
  [24, ({ phone }) => editRecords(phone)],
  [20, synchronizeAndCompare],
  [6, editAndSynchronizeAtOnce],
  [10, signInIfGuest],
  [3, switchAccount],
  [10, resolveRejection],
  [3, changePermissions],
  [1, suspendMember],
  [14, ({ phone }) => phone.scheduleKill(pickWriteCount(phone))],
  [5, ({ phone }) => phone.scheduleDiskFull(pickWriteCount(phone))],
  [3, ({ phone }) => phone.skewClock()],
  [4, ({ phone }) => phone.createBackup()],
  [2, ({ phone }) => phone.restoreBackup()],
];
