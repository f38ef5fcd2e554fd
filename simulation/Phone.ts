import { ApiError } from '@/api/ApiError';
import type { MutationInput } from '@/domain/mutations';
import { StoreError } from '@/store/StoreError';
import {
  createMemoryDependencies,
  createMemoryFileStorage,
  MemoryStorage,
} from '@/store/testing/memoryAdapters';
import { type DataDependencies, DataLayer } from '@/sync/DataLayer';

import { Random } from './Random';
import type { World } from './World';
import { createFaultyAdapter } from './network';

const MILLISECONDS_PER_DAY = 86_400_000;
const MAX_CLOCK_SKEW_DAYS = 400;

class InjectedFault extends Error {}

/** What survives a kill. Restoring a backup replaces it. */
interface Disk {
  values: Map<string, string>;
  files: Map<string, string>;
  /**
   * One text for each change that the app accepted. In the end each must be in an applied mutation
   * or in a rejected one on this phone. A restore legitimately loses the ones since the backup.
   */
  expectedMarkers: Set<string>;
}

/** Runs the app's real data layer on in-memory storage, with a faulty disk, clock and network. */
export class Phone {
  disk: Disk = { values: new Map(), files: new Map(), expectedMarkers: new Set() };
  /** The members who tried to sign in here. */
  readonly memberIds = new Set<string>();
  private readonly keychain = new Map<string, string>();
  private backup: Disk | null = null;
  private app: Promise<DataLayer> | null = null;
  private process = { isAlive: false };
  private writesUntilKill = Infinity;
  private writesUntilDiskFull = Infinity;
  private clockSkewMs = 0;

  constructor(
    readonly name: string,
    readonly random: Random,
    private readonly world: World,
  ) {}

  /** Returns the running app, which it starts if necessary. */
  openApp(): Promise<DataLayer> {
    this.app ??= DataLayer.open(this.startProcess()).catch((error) => {
      this.kill();
      throw error;
    });
    return this.app;
  }

  /** Runs `action` as a user would: an error that the app reports is no failure of the app. */
  async tryAction(action: (app: DataLayer) => Promise<unknown>): Promise<void> {
    try {
      await action(await this.openApp());
    } catch (error) {
      const isReported = error instanceof StoreError || error instanceof ApiError;
      if (!isReported && !(error instanceof InjectedFault)) throw error;
    }
  }

  async dispatchMutation({ store }: DataLayer, input: MutationInput): Promise<void> {
    const mutationId = await store.dispatch(input);
    this.world.counters.increment('mutations');
    if (store.isGuest) {
      // A guest's records are uploaded in new mutations, which keep the records' ids.
      if (input.type === 'saveOrder') this.disk.expectedMarkers.add(input.order.id);
      if (input.type === 'recordPayment') this.disk.expectedMarkers.add(input.paymentId);
      if (input.type === 'voidPayment') this.disk.expectedMarkers.delete(input.paymentId);
      return;
    }
    // `createdAt` is unique here and, unlike `mutationId`, survives a resubmission.
    const entry = store.state
      .getState()
      .outbox.find(({ mutation }) => mutation.mutationId === mutationId);
    if (!entry) throw new Error(`Mutation ${mutationId} was accepted but is not in the outbox.`);
    this.disk.expectedMarkers.add(entry.mutation.createdAt);
  }

  async signIn(app: DataLayer, memberId: string): Promise<void> {
    this.memberIds.add(memberId);
    await app.startSession(await this.world.server.createSession(memberId), {
      mergeGuestData: true,
    });
  }

  kill(): void {
    this.process.isAlive = false;
    this.app = null;
  }

  scheduleKill(writeCount: number): void {
    this.writesUntilKill = writeCount;
  }

  scheduleDiskFull(writeCount: number): void {
    this.writesUntilDiskFull = writeCount;
  }

  skewClock(): void {
    const dayCount = this.random.pickInteger(-MAX_CLOCK_SKEW_DAYS, MAX_CLOCK_SKEW_DAYS);
    this.clockSkewMs = dayCount * MILLISECONDS_PER_DAY;
    this.world.counters.increment('clock changes');
  }

  createBackup(): void {
    this.backup = structuredClone(this.disk);
  }

  /** Secure storage is not part of a backup, so the restored phone is signed out. */
  restoreBackup(): void {
    if (!this.backup) return;
    this.kill();
    this.disk = structuredClone(this.backup);
    this.keychain.clear();
    this.world.counters.increment('phone restores');
  }

  private injectWriteFault(process: { isAlive: boolean }): void {
    if (process.isAlive && this.world.areFaultsEnabled && this.writesUntilKill-- === 0) {
      this.world.counters.increment('app kills between writes');
      this.kill();
    }
    if (!process.isAlive) throw new InjectedFault('The process was killed.');
    if (this.world.areFaultsEnabled && this.writesUntilDiskFull-- === 0) {
      this.world.counters.increment('writes refused by a full disk');
      throw new InjectedFault('ENOSPC');
    }
  }

  private startProcess(): DataDependencies {
    const process = { isAlive: true };
    this.process = process;
    const sendRequest = createFaultyAdapter(this.world, this.random);
    const openStorage = (values: Map<string, string>): MemoryStorage =>
      Object.assign(new MemoryStorage(), {
        values,
        beforeWrite: () => this.injectWriteFault(process),
      });

    return {
      ...createMemoryDependencies(),
      apiUrl: this.world.server.url,
      keyValueStorage: openStorage(this.disk.values),
      secureStorage: openStorage(this.keychain),
      fileStorage: createMemoryFileStorage(openStorage(this.disk.files)),
      generateId: this.random.generateId,
      getCurrentTime: () => new Date(++this.world.time + this.clockSkewMs),
      httpAdapter: (request) =>
        process.isAlive
          ? sendRequest(request)
          : Promise.reject(new InjectedFault('The process was killed.')),
      openSocket() {
        throw new Error('The simulation decides when a phone syncs, so it opens no socket.');
      },
    };
  }
}

export function createPhones(world: World, seed: number): [Phone, Phone, Phone] {
  const createPhone = (name: string): Phone =>
    new Phone(name, new Random(`${seed}/${name}`), world);
  return [createPhone('phone A'), createPhone('phone B'), createPhone('phone C')];
}
