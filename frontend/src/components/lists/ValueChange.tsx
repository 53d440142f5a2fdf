import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing, useAppTheme } from '../../constants/theme';
import { Caption } from '../layouts/Caption';
import { Icon } from '../layouts/Icon';
import { Row } from '../layouts/Row';

interface ValueChangeProps {
  label: string;
  before: string;
  after: string;
}

/** Lists the labels whose formatted value differs between `before` and `after`. */
export function listValueChanges<Value>(
  before: Value,
  after: Value,
  formattersByLabel: Record<string, (value: Value) => string>,
): ValueChangeProps[] {
  return Object.entries(formattersByLabel)
    .map(([label, format]) => ({ label, before: format(before), after: format(after) }))
    .filter((change) => change.before !== change.after);
}

export function ValueChange({ label, before, after }: ValueChangeProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View accessible role="group" aria-label={`${label}: from ${before} to ${after}`}>
      <Caption>{label}</Caption>
      <View style={styles.values}>
        <Text variant="bodyMedium" style={[styles.value, styles.before]}>
          {before}
        </Text>
        <Row style={styles.value}>
          <Icon name="arrow-right" size={16} color={colors.onSurface} />
          <Text variant="titleSmall" style={styles.afterText}>
            {after}
          </Text>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  value: { maxWidth: '100%' },
  before: { textDecorationLine: 'line-through' },
  afterText: { flexShrink: 1 },
});
