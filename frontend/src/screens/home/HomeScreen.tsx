import type { ReactNode } from 'react';

import { OutdatedDataBanner } from '../../components/layouts/OutdatedDataBanner';
import { Screen } from '../../components/layouts/Screen';
import { TimezoneNotice } from '../../components/layouts/TimezoneNotice';
import { useIsLargeText } from '../../components/layouts/useIsLargeText';
import { ClockCard } from './ClockCard';
import { EmploymentEndedBanner } from './EmploymentEndedBanner';
import { FileProblemsBanner } from './FileProblemsBanner';
import { MissedPressPrompt } from './MissedPressPrompt';
import { NextShift } from './NextShift';
import { RejectedCorrections, RejectedEvents } from './Rejections';
import { OverdueEventsBanner, SyncStatusBanner } from './SyncBanners';
import { TeamCard } from './TeamCard';
import { TodayEvents } from './TodayEvents';
import { WeekHoursCard } from './WeekHoursCard';

/** Conditional content is below `ClockCard`, so that the clock buttons have a fixed position. */
export function HomeScreen(): ReactNode {
  // With large text the banner's height depends on its message.
  const isLargeText = useIsLargeText();
  return (
    <Screen>
      {!isLargeText && <SyncStatusBanner />}
      <ClockCard />
      {isLargeText && <SyncStatusBanner />}
      <EmploymentEndedBanner />
      <MissedPressPrompt />
      <OverdueEventsBanner />
      <RejectedEvents />
      <RejectedCorrections />
      <OutdatedDataBanner />
      <FileProblemsBanner />
      <TimezoneNotice />
      <TeamCard />
      <NextShift />
      <TodayEvents />
      <WeekHoursCard />
    </Screen>
  );
}
