import { useAssets } from 'expo-asset';
import { useEffect, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import WebView from 'react-native-webview';
import type { PageLink } from '../../engine/phone/PageLink';

export interface EngineWebViewProps {
  link: PageLink;
  webView: Ref<WebView>;
}

export function EngineWebView({ link, webView }: EngineWebViewProps) {
  const [assets, error] = useAssets(require('../../../assets/engine/engine.html') as number);
  const uri = assets?.[0]?.localUri;
  const { onDeath } = link.events;

  useEffect(() => {
    if (error) onDeath();
  }, [error, onDeath]);

  if (!uri) return null;
  return (
    <View style={styles.hidden} aria-hidden>
      <WebView
        ref={webView}
        source={{ uri }}
        originWhitelist={['file://*']}
        allowFileAccess
        allowingReadAccessToURL={uri}
        onMessage={({ nativeEvent }) => link.receive(nativeEvent.data)}
        onError={onDeath}
        onContentProcessDidTerminate={onDeath}
        onRenderProcessGone={onDeath}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // In the window and of some size, or the system treats the page as hidden and may freeze it.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
