import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

export interface WebFrameProps {
  url: string;
  title: string;
  /** Gets the strings that the page posts to `ReactNativeWebView` or, on the web, to its parent. */
  onMessage?(message: string): void;
}

/** Fills its parent with one of the backend's pages. */
export function WebFrame({ url, title, onMessage }: WebFrameProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      onMessage={({ nativeEvent }) => onMessage?.(nativeEvent.data)}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      startInLoadingState
    />
  );
}
