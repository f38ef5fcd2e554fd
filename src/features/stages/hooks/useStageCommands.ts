import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/common/showErrorToast';
import { isSameName } from '@/domain/search';
import { useStore } from '@/store/hooks';

import { buildReorderPatches, getNextPosition } from '../stageRules';

// Commands of one scope run in series, so each reads the stages that the previous one left.
const COMMAND_OPTIONS = { scope: { id: 'stages' }, onError: showErrorToast };

interface StageCommands {
  /** Appends a stage for each name that is not in use. */
  addStages: (names: string[]) => void;
  moveStage: (move: { stageId: string; offset: number }) => void;
}

export function useStageCommands(): StageCommands {
  const { records, dispatch, dependencies } = useStore();

  const { mutate: addStages } = useMutation({
    ...COMMAND_OPTIONS,
    async mutationFn(names: string[]) {
      for (const name of names) {
        const stages = records.list('stages');
        if (stages.some((stage) => isSameName(stage.name, name))) continue;
        const patch = { id: dependencies.generateId(), name, position: getNextPosition(stages) };
        await dispatch({ type: 'saveStage', patch });
      }
    },
  });

  const { mutate: moveStage } = useMutation({
    ...COMMAND_OPTIONS,
    async mutationFn({ stageId, offset }: { stageId: string; offset: number }) {
      const patches = buildReorderPatches(records.list('stages'), stageId, offset);
      await Promise.all(patches.map((patch) => dispatch({ type: 'saveStage', patch })));
    },
  });

  return { addStages, moveStage };
}
