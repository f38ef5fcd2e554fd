import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { AddRow } from '@/components/ui/AddRow';
import { ListCard } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { FeatureGate } from '@/features/plans/components/FeatureGate';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecords } from '@/store/hooks';

import { useBuiltInTemplate } from '../hooks/useBuiltInTemplate';

function CustomTemplates(): ReactNode {
  const { t } = useTranslation('checklists');
  const navigation = useAppNavigation();
  const templates = useRecords('checklistTemplates');
  const createAction = {
    label: t('templates.create'),
    onPress: () => navigation.navigate('ChecklistTemplateForm', {}),
  };

  if (templates.length === 0) {
    return (
      <EmptyState
        icon="checkbox"
        title={t('templates.emptyTitle')}
        message={t('templates.emptyMessage')}
        action={{ ...createAction, icon: 'add' }}
      />
    );
  }

  return (
    <Section title={t('templates.custom')}>
      <ListCard>
        {templates.map(({ id, name, items }) => (
          <ListRow
            key={id}
            icon="checkbox-outline"
            title={name}
            subtitle={t('itemCount', { count: items.length })}
            onPress={() => navigation.navigate('ChecklistTemplateForm', { templateId: id })}
          />
        ))}
        <AddRow {...createAction} />
      </ListCard>
    </Section>
  );
}

export function ChecklistTemplatesScreen(): ReactNode {
  const { t } = useTranslation('checklists');
  const navigation = useAppNavigation();
  const { name, items } = useBuiltInTemplate();

  return (
    <ScrollScreen header={<StackHeader title={t('templates.title')} />}>
      <FeatureGate feature="custom_checklists">
        <CustomTemplates />
        <Section title={t('templates.builtIn')}>
          <ListCard>
            <ListRow title={name} subtitle={items.join(' · ')} />
            <AddRow
              icon="copy-outline"
              label={t('templates.copyBuiltIn')}
              onPress={() => navigation.navigate('ChecklistTemplateForm', { initialItems: items })}
            />
          </ListCard>
        </Section>
      </FeatureGate>
    </ScrollScreen>
  );
}
