import { createContext, useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const ModalCountContext = createContext(null);

/** Hosts portals, and hides its children from TalkBack while a modal is open above them. */
export function ModalHost({ modalCount, onModalCountChange, children }) {
  return (
    <ModalCountContext value={onModalCountChange}>
      <Portal.Host>
        <View
          collapsable={false}
          importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </ModalCountContext>
  );
}

export function useModalRegistration(isOpen) {
  const setModalCount = useContext(ModalCountContext);
  useEffect(() => {
    if (!isOpen || !setModalCount) return undefined;
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [isOpen, setModalCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
