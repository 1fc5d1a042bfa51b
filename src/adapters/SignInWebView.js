import { WebView } from 'react-native-webview';

// The library hands any other origin to the system, such as the link of an authenticator app.
const webOrigins = ['http://*', 'https://*'];

/**
 * Shows a sign-in page in a browser session of its own, and fills its parent.
 *
 * @param {string} props.returnUrl A navigation to this URL, with a query, calls `onReturn(url)`.
 * @param {(url: string) => void} props.onLoad Called after each page has loaded.
 * @param {() => void} props.onError A page could not be loaded. Pages with an HTTP error are shown.
 */
export function SignInWebView({ url, returnUrl, onReturn, onLoad, onError }) {
  const isReturn = (request) => request.url?.startsWith(`${returnUrl}?`);

  function shouldStartLoad(request) {
    if (!isReturn(request)) return true;
    onReturn(request.url);
    return false;
  }

  // Android loads the URL anyway when JavaScript takes over 250 ms to answer, and then fails on it.
  function handleError({ nativeEvent }) {
    if (isReturn(nativeEvent)) onReturn(nativeEvent.url);
    else onError();
  }

  return (
    <WebView
      testID="sign-in-web-view"
      source={{ uri: url }}
      incognito
      originWhitelist={[...webOrigins, returnUrl]}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onLoad={({ nativeEvent }) => onLoad(nativeEvent.url)}
      onError={handleError}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
    />
  );
}
