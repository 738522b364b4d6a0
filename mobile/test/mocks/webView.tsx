import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export const injectJavaScript = jest.fn();

/** Replaces react-native-webview, which has no mock. Tests fire its events on the rendered view. */
export function WebView({ ref, ...props }: ViewProps & { ref?: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ injectJavaScript }));
  return <View {...props} />;
}
