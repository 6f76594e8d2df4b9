import { type ReactNode, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import type { SheetLayerProps } from './SheetLayer';

/** In a browser, `Modal` traps keyboard focus and handles Escape. */
export function SheetLayer({ title, onRequestClose, children }: SheetLayerProps): ReactNode {
  // `Modal` wraps Tab to its first focusable descendant, which must be a control after the first focus.
  const [isRootFocusable, setIsRootFocusable] = useState(true);
  return (
    <Modal transparent aria-label={title} onRequestClose={onRequestClose}>
      {/* Takes the first focus. Focusing a control that is still off screen would scroll the sheet. */}
      <View
        tabIndex={isRootFocusable ? -1 : undefined}
        onBlur={() => setIsRootFocusable(false)}
        style={styles.focusTarget}
      >
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  focusTarget: { flex: 1, outlineWidth: 0 },
});
