import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { AddRow } from '@/components/ui/AddRow';
import { ListCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useSheetState } from '@/components/ui/useSheetState';
import { useGenerateId, useRecords, useWorkspace } from '@/store/hooks';

import { StageFormSheet, type EditedStage } from './StageFormSheet';
import { StageRow } from './StageRow';
import { useStageCommands } from '../hooks/useStageCommands';
import { listSuggestedNames } from '../stageRules';

export function StageList(): ReactNode {
  const { t } = useTranslation('stages');
  const generateId = useGenerateId();
  const stages = useRecords('stages');
  const suggestedNames = listSuggestedNames(useWorkspace().lineOfWork, stages);
  const { addStages, moveStage } = useStageCommands();
  const sheet = useSheetState<EditedStage>();

  return (
    <>
      {stages.length === 0 ? (
        <View>
          <EmptyState
            icon="flag"
            title={t('empty.title')}
            message={t('introduction')}
            action={{ label: t('empty.action'), onPress: () => addStages(suggestedNames) }}
          />
        </View>
      ) : (
        <Text variant="secondary" color="text-muted" className="px-1">
          {t('introduction')} {t('editHint')}
        </Text>
      )}
      <ListCard>
        {stages.map((stage, index) => (
          <StageRow
            key={stage.id}
            stage={stage}
            isFirst={index === 0}
            isLast={index === stages.length - 1}
            onEdit={() => sheet.open(stage)}
            onMove={(offset) => moveStage({ stageId: stage.id, offset })}
          />
        ))}
        <AddRow
          label={t('form.newTitle')}
          onPress={() => sheet.open({ id: generateId(), name: '' })}
        />
      </ListCard>
      {suggestedNames.length > 0 && (
        <Section title={t('suggestions.title')}>
          <View className="flex-row flex-wrap gap-2">
            {suggestedNames.map((name) => (
              <Chip key={name} icon="add" label={name} onPress={() => addStages([name])} />
            ))}
          </View>
        </Section>
      )}
      {sheet.value && (
        <StageFormSheet
          key={sheet.key}
          stage={sheet.value}
          visible={sheet.visible}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
