import type { ReactElement } from 'react';

import { DataSettings } from '@/components/backup/DataSettings';
import { TabScreen } from '@/components/layout/TabScreen';
import { MorningReminderRow } from '@/components/reminders/MorningReminderRow';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { ReviewReminderRow } from '@/components/reminders/ReviewReminderRow';
import { AboutFooter } from '@/components/settings/AboutFooter';
import { PurposeAndRolesLinks } from '@/components/settings/PurposeAndRolesLinks';
import { ThemeField } from '@/components/settings/ThemeField';
import { WeekStartField } from '@/components/settings/WeekStartField';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { translate } from '@/i18n/translate';

export default function SettingsScreen(): ReactElement {
  return (
    <TabScreen title={translate('common.tabs.settings')}>
      <PurposeAndRolesLinks />
      <SectionHeader title={translate('settings.reminders')} />
      <PermissionNotice />
      <Card>
        <DividedList>
          <MorningReminderRow isCollapsible />
          <ReviewReminderRow />
        </DividedList>
      </Card>
      <SectionHeader title={translate('settings.preferences')} />
      <Card className="gap-3 py-4">
        <ThemeField />
        <WeekStartField />
      </Card>
      <DataSettings />
      <AboutFooter />
    </TabScreen>
  );
}
