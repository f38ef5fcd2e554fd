import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';

interface ProposalActionsProps {
  onSearch: () => void;
  onSubmit: () => void;
}

/** The buttons under the form of a customer or an asset that Save will create. */
export function ProposalActions({ onSearch, onSubmit }: ProposalActionsProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);

  return (
    <Row>
      <Button label={t('search.existing')} variant="outline" size="large" onPress={onSearch} />
      <Button label={t('common:actions.done')} size="large" className="grow" onPress={onSubmit} />
    </Row>
  );
}
