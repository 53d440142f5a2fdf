import { formatFullName, formatInitials } from '@shiftlark/domain/personName';
import type { TeamClockEvent, TeamMember } from '@shiftlark/domain/schemas/team';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/layouts/Caption';
import { DetailRow } from '../../components/lists/DetailRow';
import { buildClockEventPins } from '../../components/maps/clockEventPins';
import { FittedPinMap } from '../../components/maps/FittedPinMap';
import { MapNotice } from '../../components/maps/MapNotice';
import { MAP_HEIGHT } from '../../components/maps/pinLayout';
import { SiteDistanceCaption } from '../../components/maps/SiteDistanceCaption';
import { CLOCK_EVENT_APPEARANCES } from '../../constants/appearances';
import { spacing, useAppTheme } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function SelectedEventRow({
  member,
  event,
}: {
  member: TeamMember;
  event: TeamClockEvent;
}): ReactNode {
  const navigation = useAppNavigation();
  const { formatDateTime } = useBusinessTime();
  const { label, icon } = CLOCK_EVENT_APPEARANCES[event.kind];
  return (
    <DetailRow
      icon={icon}
      title={formatFullName(member)}
      subtitle={
        <>
          <Caption>{`${label} · ${formatDateTime(event.at)}`}</Caption>
          <SiteDistanceCaption event={event} />
        </>
      }
      onPress={() =>
        navigation.navigate('TimesheetDetail', { employeeId: member.id, date: event.date })
      }
    />
  );
}

/** Every clock event of `members`, labelled with initials. The selected pin's event is shown below. */
export const TeamMap = memo(function TeamMap({ members }: { members: TeamMember[] }): ReactNode {
  const { colors } = useAppTheme();
  const [selectedEventId, setSelectedEventId] = useState<string | null>(null);
  const memberEvents = members.flatMap((member) =>
    member.clockEvents.map((event) => ({ member, event })),
  );
  const selection = memberEvents.find(({ event }) => event.id === selectedEventId);
  const { pins, areas } = buildClockEventPins(
    memberEvents.map(({ member, event }) => ({
      event,
      label: formatInitials(member),
      accessibilityLabel: `${CLOCK_EVENT_APPEARANCES[event.kind].label}: ${formatFullName(member)}`,
      isSelected: event.id === selectedEventId,
      onPress: () => setSelectedEventId(event.id === selectedEventId ? null : event.id),
    })),
  );

  return (
    <View style={[styles.fullWidth, { backgroundColor: colors.surface }]}>
      {pins.length > 0 ? (
        <FittedPinMap pins={pins} areas={areas} />
      ) : (
        // As tall as the map, so that the filters below do not move when one is pressed.
        <MapNotice
          minHeight={MAP_HEIGHT}
          title="No locations to show"
          message={
            members.length > 0
              ? 'A pin appears when someone clocks on with their location turned on.'
              : 'The map follows the filters below.'
          }
        />
      )}
      {selection && <SelectedEventRow {...selection} />}
    </View>
  );
});

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg },
});
