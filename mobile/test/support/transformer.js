/** A Jest transformer that runs SWC, which is many times faster, unless a file needs Babel. */
const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

// Flow types, and the platform name that babel-preset-expo inlines.
const BABEL_SOURCE_PATTERN = /@flow|process\.env\.EXPO_OS/;
const REACT_NATIVE_PATH_PATTERN = /node_modules[\\/]@?react-native[\\/]/;
const WORKLET_IMPORT_PATTERN = /from 'react-native-(gesture-handler|reanimated)'/;

function needsBabel(source, filePath) {
  if (BABEL_SOURCE_PATTERN.test(source) || REACT_NATIVE_PATH_PATTERN.test(filePath)) return true;
  return WORKLET_IMPORT_PATTERN.test(source);
}

function createSwcTransformer(parser) {
  const transform = { react: { runtime: 'automatic' }, useDefineForClassFields: false };
  return swcJest.createTransformer({ jsc: { parser, transform }, inputSourceMap: false });
}

exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', platform },
  });
  const swcForJavaScript = createSwcTransformer({ syntax: 'ecmascript', jsx: true });
  const swcForTypeScript = createSwcTransformer({ syntax: 'typescript' });

  function selectTransformer(source, filePath) {
    if (needsBabel(source, filePath)) return babel;
    return /\.tsx?$/.test(filePath) ? swcForTypeScript : swcForJavaScript;
  }

  return {
    getCacheKey: (...parameters) => selectTransformer(...parameters).getCacheKey(...parameters),
    process: (...parameters) => selectTransformer(...parameters).process(...parameters),
  };
};
