import { t } from 'i18next';

import type { LineOfWork, Order, Stage } from '@/domain/records';
import { isSameName } from '@/domain/search';

type StagePosition = Pick<Stage, 'id' | 'position'>;

/** An order shows a stage, and can change it, until it is cancelled. */
export function canHaveStage({ status }: Pick<Order, 'status'>): boolean {
  return status !== 'cancelled';
}

/** The position after the last of `stages`, which are sorted by position. */
export function getNextPosition(stages: readonly StagePosition[]): number {
  return (stages.at(-1)?.position ?? -1) + 1;
}

/**
 * Returns the patches that move `stageId` by `offset` rows. Stages are renumbered from 0,
 * since two phones may have given the same position to different stages.
 */
export function buildReorderPatches(
  stages: readonly StagePosition[],
  stageId: string,
  offset: number,
): StagePosition[] {
  const index = stages.findIndex(({ id }) => id === stageId);
  if (index < 0 || !stages[index + offset]) return [];

  const reordered = [...stages];
  reordered.splice(index + offset, 0, ...reordered.splice(index, 1));
  return reordered.flatMap((stage, position) =>
    stage.position === position ? [] : { id: stage.id, position },
  );
}

/** The usual stage names of `lineOfWork` that are not among `stages`. */
export function listSuggestedNames(lineOfWork: LineOfWork, stages: readonly Stage[]): string[] {
  return t(`stages:suggestions.${lineOfWork}`)
    .split(', ')
    .filter((name) => !stages.some((stage) => isSameName(stage.name, name)));
}
