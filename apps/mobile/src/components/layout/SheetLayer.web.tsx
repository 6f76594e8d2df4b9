import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import type { SheetLayerProps } from './SheetLayer';

/** In a browser, `Modal` traps keyboard focus and handles Escape. */
export function SheetLayer({ title, onRequestClose, children }: SheetLayerProps): ReactNode {
  return (
    <Modal transparent aria-label={title} onRequestClose={onRequestClose}>
      {/* Takes the first focus. Focusing a control that is still off screen would scroll the sheet. */}
      <View tabIndex={-1} style={styles.focusTarget}>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  focusTarget: { flex: 1, outlineWidth: 0 },
});
