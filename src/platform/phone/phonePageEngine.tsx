import { createRef, type ComponentType } from 'react';
import { AppState } from 'react-native';
import type WebView from 'react-native-webview';
import { createStore, useStore } from 'zustand';
import type { LinkEvents } from '../../engine/client/EngineSession';
import { PageLink } from '../../engine/phone/PageLink';
import type { PhoneCalls } from '../../engine/protocol';
import type { MediaStore } from '../MediaStore';
import type { PageEngine } from '../PageEngine';
import { EngineClient, mediaCalls } from '../shared/EngineClient';
import { EngineWebView, type EngineWebViewProps } from './EngineWebView';
import { recognizeJpeg } from './phoneOcr';
import { shrinkPhoto } from './shrinkPhoto';

/** Mount `EngineHost` once, above any lock screen. It holds a web view only while there is work. */
export function createPhonePageEngine(media: MediaStore): {
  engine: PageEngine;
  EngineHost: ComponentType;
} {
  const mounted = createStore<{ life: number; page: EngineWebViewProps | null }>(() => ({
    life: 0,
    page: null,
  }));

  function connect(events: LinkEvents): PageLink {
    const webView = createRef<WebView>();
    const link = new PageLink(events, {
      inject: (script) => webView.current?.injectJavaScript(script),
      close: () => mounted.setState({ page: null }),
    });
    mounted.setState(({ life }) => ({ life: life + 1, page: { link, webView } }));
    return link;
  }

  function EngineHost() {
    const { life, page } = useStore(mounted);
    return page && <EngineWebView key={life} {...page} />;
  }

  const calls: PhoneCalls = {
    ...mediaCalls(media),
    shrinkPhoto: (...photo) => shrinkPhoto(media, ...photo),
    recognizeText: recognizeJpeg,
  };
  const isSuspended = () => AppState.currentState === 'background';
  return { engine: new EngineClient({ connect, calls, isSuspended }), EngineHost };
}
