import { formatFullName, formatNames } from '@shiftlark/domain/personName';
import { type Audience, MAX_RECIPIENT_COUNT } from '@shiftlark/domain/schemas/groupMessage';
import { matchesStaffSearch } from '@shiftlark/domain/staffSearch';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { ActionButton } from '../../../components/forms/ActionButton';
import { CheckboxRow } from '../../../components/forms/CheckboxRow';
import { FormError } from '../../../components/forms/FormError';
import { SearchField } from '../../../components/forms/SearchField';
import { Banner } from '../../../components/layouts/Banner';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { KeyboardAvoidingScreen } from '../../../components/layouts/KeyboardAvoidingScreen';
import { StatusChip } from '../../../components/layouts/StatusChip';
import { useScreenContentStyle } from '../../../components/layouts/useScreenContentStyle';
import { ListScreen } from '../../../components/lists/ListScreen';
import { RowGroup } from '../../../components/lists/RowGroup';
import { spacing } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { NOT_ACTIVATED_STATUS } from '../../../formatting/staff';
import type { StackScreenProps } from '../../../navigation/routes';
import { AudienceInputs } from './AudienceInputs';
import { formatPeopleCount } from './groupLabels';
import { type AudienceFields, useAudience, useRecipientLocations } from './useAudience';
import { useRecipientSelection } from './useRecipientSelection';

const EMPTY_STATES = {
  location: {
    icon: 'map-marker-outline',
    title: 'Choose a location',
    message: 'You’ll see who works there before you send anything.',
  },
  noLocations: {
    icon: 'map-marker-off-outline',
    title: 'No locations yet',
    message: 'Your staff and their shifts have no location. Choose Day or People instead.',
  },
  date: {
    icon: 'calendar-blank-outline',
    title: 'Nobody to message',
    message: 'None of your staff start a shift on that day. Choose another.',
  },
  selection: {
    icon: 'account-search-outline',
    title: 'Nobody found',
    message: 'Check the spelling, or try their employee number.',
  },
} as const;

function EmptyAudience({ kind }: Pick<Audience, 'kind'>): ReactNode {
  const hasLocations = useRecipientLocations().length > 0;
  return (
    <EmptyState {...EMPTY_STATES[kind === 'location' && !hasLocations ? 'noLocations' : kind]} />
  );
}

function Footer({
  recipientCount,
  onNext,
}: {
  recipientCount: number;
  onNext: () => void;
}): ReactNode {
  const isOverLimit = recipientCount > MAX_RECIPIENT_COUNT;
  return (
    <View style={[useScreenContentStyle(), { paddingTop: spacing.sm }]}>
      {isOverLimit && <FormError message={`Choose at most ${MAX_RECIPIENT_COUNT} people.`} />}
      <ActionButton
        label={
          recipientCount > 0 ? `Write to ${formatPeopleCount(recipientCount)}` : 'Nobody chosen'
        }
        isDisabled={recipientCount === 0 || isOverLimit}
        onPress={onNext}
      />
    </View>
  );
}

export function ChooseRecipientsScreen({
  navigation,
}: StackScreenProps<'ChooseRecipients'>): ReactNode {
  const { today } = useBusinessTime();
  const { control } = useForm<AudienceFields>({
    defaultValues: { kind: 'location', location: '', date: today },
  });
  const [kind, location, date] = useWatch({ control, name: ['kind', 'location', 'date'] });
  const { audience, query, members, unreachableStaff = [] } = useAudience({ kind, location, date });
  const { isSelected, setSelected } = useRecipientSelection(audience);
  const [searchText, setSearchText] = useState('');

  const hasSearch = kind === 'selection' && searchText !== '';
  const items = members?.filter((member) => !hasSearch || matchesStaffSearch(member, searchText));
  const recipientIds = members?.filter(isSelected).map(({ id }) => id) ?? [];

  const header = (
    <>
      <AudienceInputs control={control} />
      {kind === 'selection' && (
        <SearchField label="Search staff" value={searchText} onChange={setSearchText} />
      )}
      {unreachableStaff.length > 0 && (
        <Banner
          tone="warning"
          icon="account-off-outline"
          title="Rostered, but not your staff"
          message={`${formatNames(unreachableStaff)} won’t get this message.`}
        />
      )}
      {items && items.length > 1 && (
        <CheckboxRow
          title={`All ${formatPeopleCount(items.length)}`}
          isChecked={items.every(isSelected)}
          onToggle={() => setSelected(items, !items.every(isSelected))}
        />
      )}
    </>
  );
  return (
    <KeyboardAvoidingScreen>
      <ListScreen
        query={query}
        items={items}
        getKey={(member) => member.id}
        renderItem={(member) => (
          <RowGroup>
            <CheckboxRow
              title={formatFullName(member)}
              subtitle={[`No. ${member.externalId}`, ...member.locations].join(' · ')}
              trailing={!member.isActivated && <StatusChip {...NOT_ACTIVATED_STATUS} />}
              isChecked={isSelected(member)}
              onToggle={() => setSelected([member], !isSelected(member))}
            />
          </RowGroup>
        )}
        header={header}
        emptyState={<EmptyAudience kind={kind} />}
      />
      <Divider />
      <Footer
        recipientCount={recipientIds.length}
        onNext={() => navigation.navigate('NewGroupMessage', { audience, recipientIds })}
      />
    </KeyboardAvoidingScreen>
  );
}
