import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/layouts/Banner';
import { QueryStatus } from '../../components/layouts/QueryStatus';
import { spacing } from '../../constants/theme';
import { useHasNoRecipient } from '../../hooks/useMessages';
import { useProfile } from '../../hooks/useProfile';

const NO_RECIPIENT_MESSAGES = {
  manager: 'You’re the only manager, so nobody else will see this for now.',
  employee: 'Your employer has no manager on Shiftlark yet, so nobody will see this for now.',
};

interface ThreadBannersProps {
  threadEmployeeId: string;
  query: UseInfiniteQueryResult;
}

/** Fixed above the messages, because the top of a long thread is out of sight. */
export function ThreadBanners({ threadEmployeeId, query }: ThreadBannersProps): ReactNode {
  const { role } = useProfile();
  const hasNoRecipient = useHasNoRecipient(threadEmployeeId);
  const isOutdated = query.isError && query.data !== undefined;
  if (!hasNoRecipient && !isOutdated) return null;

  return (
    <View style={styles.banners}>
      {hasNoRecipient && (
        <Banner tone="warning" icon="account-off-outline" message={NO_RECIPIENT_MESSAGES[role]} />
      )}
      {isOutdated && <QueryStatus query={query} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
