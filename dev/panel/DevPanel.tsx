import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { DevEnvironment } from '../DevEnvironment';
import { FakeDocuments } from '../fakes/FakeDocuments';
import { CalendarSection } from './CalendarSection';
import { DefaultBreakSection } from './DefaultBreakSection';
import { LocationSection, NetworkSection } from './deviceSections';
import { MailSection } from './MailSection';
import { NotificationSections } from './NotificationSections';
import { PaySection } from './PaySection';
import { RosterSection } from './RosterSection';
import { TestLoginSection } from './TestLoginSection';

export function DevPanel({ environment }: { environment: DevEnvironment }): ReactNode {
  const { services, isOnline, fakeLocation } = environment;
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <TestLoginSection services={services} />
      <NetworkSection isOnline={isOnline} />
      {fakeLocation && <LocationSection location={fakeLocation} />}
      <NotificationSections environment={environment} />
      <CalendarSection services={services} />
      <DefaultBreakSection services={services} />
      <RosterSection services={services} />
      <PaySection services={services} />
      {services.documents instanceof FakeDocuments && (
        <MailSection documents={services.documents} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 16, padding: 16 },
});
