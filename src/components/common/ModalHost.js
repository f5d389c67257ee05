import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Holds the setter of the number of open modals. */
export const OpenModalCountContext = createContext(null);

/** Draws each `AppModal` above `children`, and hides `children` from screen readers while one is open. */
const ModalHost = ({ children }) => {
  const [openModalCount, setOpenModalCount] = useState(0);
  const isCovered = openModalCount > 0;
  return (
    <OpenModalCountContext value={setOpenModalCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </OpenModalCountContext>
  );
};

const styles = StyleSheet.create({ content: { flex: 1 } });

export default ModalHost;
