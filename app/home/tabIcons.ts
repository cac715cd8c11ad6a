import type { Tab } from '@waypost/domain/apps';
import type { IconName } from '@/components/base/Icon';

/** Each has an outline twin, named with `-outline`. */
export const TAB_ICONS = {
  forms: 'document-text',
  tasks: 'checkbox',
  assistant: 'sparkles',
  dashboards: 'stats-chart',
  reports: 'newspaper',
} as const satisfies Record<Tab, IconName>;
