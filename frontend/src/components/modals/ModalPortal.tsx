import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '../../contexts/useRequiredContext';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides `children` from screen readers while a `ModalPortal` is mounted. Paper's modal flag is iOS only. */
export function ModalHost({ children }: PropsWithChildren): ReactNode {
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetModalCountContext value={setModalCount}>
      <Portal.Host>
        <View
          // A view that is flattened and unflattened would move the native screens to a new parent.
          collapsable={false}
          importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
          accessibilityElementsHidden={modalCount > 0}
          style={styles.fill}
        >
          {children}
        </View>
      </Portal.Host>
    </SetModalCountContext>
  );
}

/** Renders `children` above the content of `ModalHost`. */
export function ModalPortal({ children }: PropsWithChildren): ReactNode {
  const setModalCount = useRequiredContext(SetModalCountContext, 'ModalHost');
  useEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);
  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
