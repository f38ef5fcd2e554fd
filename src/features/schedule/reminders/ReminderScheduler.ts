import type { Notifier } from '@/adapters/notifier';
import { TaskQueue } from '@/store/storage/TaskQueue';

import type { Reminder } from './reminderPlan';

/** Keeps the system's pending notifications equal to the latest plan. */
export class ReminderScheduler {
  private readonly queue = new TaskQueue();
  /**
   * Null stands for a notification from an earlier launch. It is scheduled again, because Android
   * still lists one whose alarm a force stop removed.
   */
  private scheduled?: Map<string, Reminder | null>;

  constructor(
    private readonly notifier: Pick<Notifier, 'schedule' | 'cancel' | 'listScheduledIds'>,
  ) {}

  /** Calls run in order. After a failure, the next call does what remains. */
  applyPlan(reminders: Reminder[]): Promise<void> {
    return this.queue.run(async () => {
      this.scheduled ??= new Map((await this.notifier.listScheduledIds()).map((id) => [id, null]));
      const planned = new Map(reminders.map((reminder) => [reminder.id, reminder]));

      for (const [id, current] of this.scheduled) {
        if (isUpToDate(current, planned.get(id))) continue;
        await this.notifier.cancel(id);
        this.scheduled.delete(id);
      }
      for (const reminder of reminders) {
        if (this.scheduled.has(reminder.id) || isDue(reminder)) continue;
        await this.notifier.schedule(reminder.id, new Date(reminder.time), reminder.text);
        this.scheduled.set(reminder.id, reminder);
      }
    });
  }
}

function isDue({ time }: Reminder): boolean {
  return time <= Date.now();
}

/** A due reminder is not cancelled, because Android may still be about to deliver it. */
function isUpToDate(current: Reminder | null, planned: Reminder | undefined): boolean {
  if (!planned) return false;
  if (!current) return isDue(planned);
  return current.time === planned.time && (current.text === planned.text || isDue(planned));
}
