import { darkTheme } from '@shiftlark/frontend/src/constants/theme';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

const { colors } = darkTheme;

interface PanelAction {
  label: string;
  /** A string result of `run` is displayed as the outcome. */
  run: () => unknown;
  isSelected?: boolean;
}

export function PanelSection({
  title,
  actions,
}: {
  title: string;
  actions: PanelAction[];
}): ReactNode {
  const [outcome, setOutcome] = useState('');

  async function runAction(action: PanelAction): Promise<void> {
    try {
      const result = await action.run();
      setOutcome(typeof result === 'string' ? result : '');
    } catch (error) {
      setOutcome(String(error));
    }
  }

  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Pressable key={action.label} role="button" onPress={() => void runAction(action)}>
            <Text style={[styles.action, action.isSelected && styles.selectedAction]}>
              {action.label}
            </Text>
          </Pressable>
        ))}
      </View>
      {outcome !== '' && <Text style={styles.outcome}>{outcome}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { fontSize: 12, fontWeight: '700', color: colors.onSurfaceVariant },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 6,
    fontSize: 13,
    color: colors.onSurface,
    backgroundColor: colors.surfaceVariant,
  },
  selectedAction: { color: colors.onPrimary, backgroundColor: colors.primary },
  outcome: { fontSize: 12, color: colors.primary },
});
