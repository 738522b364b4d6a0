import { useImperativeHandle, type Ref } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

export const injectJavaScript = jest.fn();

/** Replaces react-native-webview, which has no mock. Tests fire its events on the rendered view. */
export function WebView({ ref, ...props }: ViewProps & { ref?: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ injectJavaScript }));
  return <View {...props} />;
}

/** Returns a top-frame navigation request with the fields that the current platform sends. */
export function createNavigationRequest(url: string) {
  return Platform.OS === 'ios' ? { url, isTopFrame: true, navigationType: 'other' } : { url };
}
