import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { useCollapseOnScroll } from '@/components/ui/FloatingButton';
import { TabHeader } from '@/components/ui/Header';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { ScrollScreen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { NewOrderButton } from '@/features/orders/components/NewOrderButton';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsHistoryLoaded } from '@/store/hooks';

import { RejectedPaymentNotices, ReportedRequestNotices } from '../components/PaymentNotices';
import { MonthlyChart } from '../components/overview/MonthlyChart';
import { ReceivablesSection, RecentPaymentsSection } from '../components/overview/OverviewLists';
import { QuestionLauncher } from '../components/overview/QuestionLauncher';
import { ReceivableCard } from '../components/overview/ReceivableCard';
import { useFinancialSummary } from '../hooks/useFinancialSummary';

function FinancialOverview(): ReactNode {
  const { t } = useTranslation('finance');
  const summary = useFinancialSummary();
  if (summary.receivables.length === 0 && summary.recentPayments.length === 0) {
    return (
      <EmptyState icon="wallet-outline" title={t('empty.title')} message={t('empty.message')} />
    );
  }

  return (
    <>
      <ReceivableCard summary={summary} />
      <QuestionLauncher />
      <ReceivablesSection receivables={summary.receivables} />
      <MonthlyChart months={summary.months} />
      <RecentPaymentsSection payments={summary.recentPayments} />
    </>
  );
}

export function FinancialScreen(): ReactNode {
  const { t } = useTranslation(['common', 'reports']);
  const navigation = useAppNavigation();
  const { isCollapsed, onScroll } = useCollapseOnScroll();
  const isHistoryLoaded = useIsHistoryLoaded();

  return (
    <ScrollScreen
      header={
        <TabHeader
          title={t('tabs.financial')}
          actions={
            <HeaderButton
              label={t('reports:report.open')}
              icon="grid-outline"
              variant="outline"
              onPress={() => navigation.navigate('Reports')}
            />
          }
        />
      }
      floatingButton={<NewOrderButton collapsed={isCollapsed} />}
      onScroll={onScroll}
    >
      <RejectedPaymentNotices />
      <ReportedRequestNotices />
      {isHistoryLoaded ? <FinancialOverview /> : <SkeletonList />}
    </ScrollScreen>
  );
}
