/** The page may load and call only its own origin, and the given servers. */
export const contentSecurityPolicy = (serverOrigins: string[]) =>
  [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    // react-native-web and expo-font write their styles into the page.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    ["connect-src 'self' blob: data:", ...serverOrigins].join(' '),
    "form-action 'self'",
    "object-src 'none'",
    "base-uri 'none'",
  ].join('; ');
