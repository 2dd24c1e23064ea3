// react-native-web reports these native-only features on each use. They are harmless in a browser,
// but an error would put Expo's overlay over the preview.
const IGNORED_PREFIXES = {
  error: 'BackHandler is not supported on web',
  warn: 'Animated: `useNativeDriver` is not supported',
};

for (const [level, prefix] of Object.entries(IGNORED_PREFIXES)) {
  const log = console[level];
  console[level] = (message, ...rest) => {
    if (typeof message !== 'string' || !message.startsWith(prefix)) log(message, ...rest);
  };
}
