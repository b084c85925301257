import { Modal } from 'react-native';

import { SheetPanel, type SheetProps } from './SheetPanel';

/**
 * A bottom sheet, open for as long as it is rendered. On iOS only one can be open, unless the second is
 * rendered inside the first. The Modal itself does not animate, so one sheet can directly replace another.
 */
export function Sheet(props: SheetProps) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={props.onClose}>
      <SheetPanel {...props} />
    </Modal>
  );
}
