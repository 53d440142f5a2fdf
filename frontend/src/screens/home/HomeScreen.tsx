import type { ReactNode } from 'react';

import { OutdatedDataBanner } from '../../components/layouts/OutdatedDataBanner';
import { Screen } from '../../components/layouts/Screen';
import { TimezoneNotice } from '../../components/layouts/TimezoneNotice';
import { ClockCard } from './ClockCard';
import { MissedPressQuestion } from './MissedPressQuestion';
import { NextShift } from './NextShift';
import { OverdueEventsBanner } from './OverdueEventsBanner';
import { RefusedCorrections } from './RefusedCorrections';
import { RejectedEvents } from './RejectedEvents';
import { SyncStatusBanner } from './SyncStatusBanner';
import { TeamCard } from './TeamCard';
import { TodayEvents } from './TodayEvents';
import { WeekHoursCard } from './WeekHoursCard';

/** Whatever comes and goes sits below the clock card, so its buttons never move under a thumb. */
export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <SyncStatusBanner />
      <ClockCard />
      <MissedPressQuestion />
      <OverdueEventsBanner />
      <RejectedEvents />
      <RefusedCorrections />
      <OutdatedDataBanner />
      <TimezoneNotice />
      <TeamCard />
      <NextShift />
      <TodayEvents />
      <WeekHoursCard />
    </Screen>
  );
}
