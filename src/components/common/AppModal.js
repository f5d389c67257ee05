import { useContext, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { OpenModalCountContext } from './ModalHost';

/** Paper's `Modal`, drawn by the `ModalHost`. Opening it dismisses the keyboard, which would cover it. */
const AppModal = ({ visible, ...modalProps }) => {
  const setOpenModalCount = useContext(OpenModalCountContext);

  useEffect(() => {
    if (!visible) {
      return undefined;
    }
    Keyboard.dismiss();
    setOpenModalCount(count => count + 1);
    return () => setOpenModalCount(count => count - 1);
  }, [setOpenModalCount, visible]);

  return (
    <Portal>
      <Modal visible={visible} {...modalProps} />
    </Portal>
  );
};

export default AppModal;
