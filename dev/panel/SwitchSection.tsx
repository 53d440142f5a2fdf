import { useObservableValue } from '@shiftlark/frontend/src/hooks/useObservableValue';
import type { ObservableValue } from '@shiftlark/frontend/src/services/ObservableValue';
import type { ReactNode } from 'react';

import { PanelSection } from './PanelSection';

interface SwitchSectionProps<Value> {
  title: string;
  observable: ObservableValue<Value>;
  valuesByLabel: Record<string, NoInfer<Value>>;
}

export function SwitchSection<Value>({
  title,
  observable,
  valuesByLabel,
}: SwitchSectionProps<Value>): ReactNode {
  const currentValue = useObservableValue(observable);
  const actions = Object.entries(valuesByLabel).map(([label, value]) => ({
    label,
    isSelected: value === currentValue,
    run: () => observable.set(value),
  }));
  return <PanelSection title={title} actions={actions} />;
}
