import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';

interface FormActionsProps {
  isSaving: boolean;
  onSave: () => void;
  /** Omit for a new record, and without the permission to delete. */
  onDelete?: () => void;
}

/** The Delete and Save buttons at the end of a record's form. */
export function FormActions({ isSaving, onSave, onDelete }: FormActionsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Row>
      {onDelete && (
        <Button
          label={t('actions.delete')}
          icon="trash-outline"
          variant="dangerOutline"
          size="large"
          onPress={onDelete}
        />
      )}
      <Button
        label={t('actions.save')}
        size="large"
        loading={isSaving}
        className="grow"
        onPress={onSave}
      />
    </Row>
  );
}
