import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps the screen reader and the keyboard away from what is mounted but covered. */
export function OutOfReach({ when, children }: { when: boolean; children: ReactNode }) {
  return (
    // If Android could flatten this view, each change would remount the screens inside it.
    <View collapsable={false} aria-hidden={when} {...{ inert: when }} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
