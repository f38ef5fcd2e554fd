import { minutesInDay } from 'date-fns/constants';

import type { Appointment } from '@/domain/records';

import type { DaySchedule } from './appointments';
import { type Day, getWallClock } from './calendar';

/** A shorter appointment is drawn this long, so that its title fits. */
const MIN_BLOCK_MINUTES = 30;

export interface Block {
  appointment: Appointment;
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  columnCount: number;
}

function buildBlock(appointment: Appointment, day: Day, timeZone: string): Block {
  const start = getWallClock(Date.parse(appointment.start), timeZone);
  const end = getWallClock(Date.parse(appointment.end), timeZone);
  const startMinute = Math.min(
    start.day < day ? 0 : start.minute,
    minutesInDay - MIN_BLOCK_MINUTES,
  );
  const endMinute = Math.max(
    end.day > day ? minutesInDay : end.minute,
    startMinute + MIN_BLOCK_MINUTES,
  );
  return { appointment, startMinute, endMinute, columnIndex: 0, columnCount: 1 };
}

/** Positions a day's appointments by wall-clock time, with overlapping ones side by side. */
export function layOutDay({ day, appointments }: DaySchedule, timeZone: string): Block[] {
  const blocks = appointments
    .map((appointment) => buildBlock(appointment, day, timeZone))
    .sort((first, second) => first.startMinute - second.startMinute);

  // A cluster is a run of blocks that are connected by overlaps. It shares one column count.
  let cluster: Block[] = [];
  let columnEnds: number[] = [];
  for (const block of blocks) {
    if (columnEnds.every((end) => end <= block.startMinute)) {
      cluster = [];
      columnEnds = [];
    }
    const freeIndex = columnEnds.findIndex((end) => end <= block.startMinute);
    block.columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[block.columnIndex] = block.endMinute;
    cluster.push(block);
    for (const clusterBlock of cluster) clusterBlock.columnCount = columnEnds.length;
  }
  return blocks;
}
