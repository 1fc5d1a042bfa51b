import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

// A browser cannot receive a deep link, so the development server's return page posts `{appUrl}`.

/** A frame, which works with the development provider. Most real providers refuse frames. */
export function SignInWebView({ url, onReturn, onLoad }) {
  const frameRef = useRef(null);

  const receiveMessage = useEffectEvent(({ source, data }) => {
    if (source === frameRef.current?.contentWindow && data?.appUrl) onReturn(data.appUrl);
  });

  useEffect(() => {
    const listener = (event) => receiveMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title="Sign-in page"
      src={url}
      onLoad={() => onLoad(url)}
      style={{ flex: 1, border: 0 }}
    />
  );
}

export const systemBrowser = {
  async open(url) {
    const popup = window.open(url);
    if (!popup) throw new Error('The browser blocked the popup');
    window.addEventListener('message', ({ source, data }) => {
      if (source !== popup || !data?.appUrl) return;
      popup.close();
      router.navigate(data.appUrl.replace('fieldstone://', '/'));
    });
  },
};
