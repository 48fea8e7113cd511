import { type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/core/components/screen';

/** A `Screen` that ends at the top of the keyboard. */
export function KeyboardScreen({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const frameRef = useRef<View>(null);
  // The ride bar moves the screen down from the top of the window.
  const [frameTop, setFrameTop] = useState(0);
  // The footer already keeps clear of this inset, which the keyboard covers.
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <View
      ref={frameRef}
      style={styles.fill}
      onLayout={() =>
        frameRef.current?.measureInWindow((_left, top) => setFrameTop(top))
      }
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={frameTop - bottomInset}
        style={styles.fill}
      >
        <Screen>{children}</Screen>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
