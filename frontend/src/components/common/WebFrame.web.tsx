import { type ReactElement, useEffect, useRef } from 'react';
import type { WebFrameProps } from './WebFrame';

export function WebFrame({ url, title, onMessage }: WebFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    const listener = ({ source, data }: MessageEvent): void => {
      if (source === frame.current?.contentWindow) onMessage?.(String(data));
    };
    addEventListener('message', listener);
    return () => removeEventListener('message', listener);
  }, [onMessage]);
  return (
    <iframe
      ref={frame}
      src={url}
      title={title}
      allowFullScreen
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
