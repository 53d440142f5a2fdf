import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { Card } from '../../components/layouts/Card';
import { Icon } from '../../components/layouts/Icon';
import { Row } from '../../components/layouts/Row';
import type { IconName } from '../../constants/icons';
import { radius, spacing, type Tone, useAppTheme } from '../../constants/theme';

export interface MessageFootnote {
  text: string;
  tone: Tone;
  icon?: IconName;
}

interface MessageBubbleProps {
  body: string;
  footnote: MessageFootnote;
  senderName?: string;
  isIncoming?: boolean;
  tone?: Tone;
}

export function MessageBubble({
  body,
  footnote,
  senderName,
  isIncoming = false,
  tone,
}: MessageBubbleProps): ReactNode {
  const { colors, tones } = useAppTheme();
  const footnoteColor = tones[footnote.tone].main;
  return (
    <Card
      accessible
      tone={tone}
      isPadded={false}
      style={[styles.bubble, isIncoming ? styles.incoming : styles.outgoing]}
    >
      {senderName !== undefined && (
        <Text variant="labelMedium" style={{ color: colors.primary }}>
          {senderName}
        </Text>
      )}
      <Text selectable variant="bodyLarge">
        {body}
      </Text>
      <Row gap={spacing.xs} style={styles.footnote}>
        <Text variant="labelSmall" style={[styles.footnoteText, { color: footnoteColor }]}>
          {footnote.text}
        </Text>
        {footnote.icon && <Icon name={footnote.icon} size={15} color={footnoteColor} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.summary,
  },
  incoming: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  outgoing: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  footnote: { justifyContent: 'flex-end' },
  footnoteText: { flexShrink: 1 },
});
