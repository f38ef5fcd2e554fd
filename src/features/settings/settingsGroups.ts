import type { ParseKeys } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import type { Feature } from '@/domain/plans';

interface SettingsRow {
  /** The screen that the row opens, which is also the key of its label. */
  route: string;
  icon: IconName;
  isOwnerOnly: boolean;
  feature: Feature | null;
}

interface SettingsGroup {
  titleKey: ParseKeys<'settings'>;
  rows: SettingsRow[];
}

export const SETTINGS_GROUPS = [
  {
    titleKey: 'groups.business',
    rows: [
      { route: 'BusinessProfile', icon: 'storefront-outline', isOwnerOnly: true, feature: null },
      { route: 'Team', icon: 'people-outline', isOwnerOnly: true, feature: null },
      { route: 'Plans', icon: 'ribbon-outline', isOwnerOnly: true, feature: null },
      { route: 'PixKey', icon: 'qr-code-outline', isOwnerOnly: true, feature: 'payment_requests' },
      { route: 'InvoiceSetup', icon: 'receipt-outline', isOwnerOnly: true, feature: 'invoices' },
    ],
  },
  {
    titleKey: 'groups.work',
    rows: [
      {
        route: 'ChecklistTemplates',
        icon: 'checkbox-outline',
        isOwnerOnly: false,
        feature: 'custom_checklists',
      },
      { route: 'Stages', icon: 'layers-outline', isOwnerOnly: false, feature: 'stages' },
      { route: 'Contracts', icon: 'repeat-outline', isOwnerOnly: false, feature: 'contracts' },
      { route: 'TvBoard', icon: 'tv-outline', isOwnerOnly: true, feature: 'board' },
    ],
  },
  {
    titleKey: 'groups.data',
    rows: [
      { route: 'Import', icon: 'cloud-upload-outline', isOwnerOnly: true, feature: null },
      { route: 'Export', icon: 'download-outline', isOwnerOnly: true, feature: null },
      { route: 'ApiKeys', icon: 'key-outline', isOwnerOnly: true, feature: 'api' },
    ],
  },
  {
    titleKey: 'groups.phone',
    rows: [
      { route: 'Appearance', icon: 'contrast-outline', isOwnerOnly: false, feature: null },
      { route: 'SyncStatus', icon: 'sync-outline', isOwnerOnly: false, feature: null },
    ],
  },
] as const satisfies SettingsGroup[];
