import type {ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../styles/theme';

/**
 * Shrinks the root view by the keyboard's height, so that no screen or sheet
 * handles the keyboard itself. Edge-to-edge Android needs this as iOS does.
 */
export function KeyboardAvoidingRoot({children}: {children: ReactNode}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // The negative offset lets the keyboard cover the bottom safe-area inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.root}>
      <View style={styles.root}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  root: {flex: 1, backgroundColor: colors.background},
}));
