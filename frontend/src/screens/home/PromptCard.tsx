import type { PropsWithChildren, ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { Card } from '../../components/layouts/Card';
import { Icon } from '../../components/layouts/Icon';
import { Row } from '../../components/layouts/Row';
import type { IconName } from '../../constants/icons';
import { type Tone, useAppTheme } from '../../constants/theme';

interface PromptCardProps extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

/** A problem with the employee's hours that requires an action. `children` are the buttons. */
export function PromptCard({ tone, icon, title, message, children }: PromptCardProps): ReactNode {
  const color = useAppTheme().tones[tone].main;
  return (
    <Card tone={tone}>
      <Row>
        <Icon name={icon} color={color} />
        <Text role="heading" aria-live="polite" variant="titleSmall" style={{ flex: 1, color }}>
          {title}
        </Text>
      </Row>
      <Text variant="bodyMedium">{message}</Text>
      {children}
    </Card>
  );
}
