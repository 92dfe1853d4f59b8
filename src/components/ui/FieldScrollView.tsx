import { createContext, useCallback, useContext, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { SPACING } from '../../constants/layout';

type FieldRevealer = (field: View | null) => void;

const FieldRevealerContext = createContext<FieldRevealer | null>(null);

/** Returns the function to which a field reports its view on focus, and null on blur. */
export function useFieldRevealer(): FieldRevealer | null {
  return useContext(FieldRevealerContext);
}

/**
 * A scroll view that keeps the focused field visible with its label and error message, also
 * when the keyboard shrinks it. The platforms themselves reveal at most the text input.
 */
export function FieldScrollView({ contentContainerStyle, children }: ScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealField = useCallback<FieldRevealer>((field) => {
    focusedFieldRef.current = field;
    if (!field || !contentRef.current || viewportRef.current.height === 0) return;
    field.measureLayout(contentRef.current, (_left, top, _width, fieldHeight) => {
      const { offset, height } = viewportRef.current;
      const minOffset = top + fieldHeight + SPACING.md - height;
      const y = Math.min(Math.max(offset, minOffset), top);
      if (y !== offset) scrollRef.current?.scrollTo({ y, animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealField(focusedFieldRef.current);
      }}
      contentContainerStyle={styles.content}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentContainerStyle]}>
        <FieldRevealerContext value={revealField}>{children}</FieldRevealerContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
