const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');

// These packages need their JavaScript implementations, because Jest has no native runtime.
const PACKAGES_WITHOUT_NATIVE_FILES = /react-native-worklets|react-native-skia/;

module.exports = function resolveModule(request, options) {
  const skipsNativeFiles = PACKAGES_WITHOUT_NATIVE_FILES.test(
    options.basedir + request,
  );
  return resolveWithPreset(request, {
    ...options,
    extensions: options.extensions?.filter(
      extension => !(skipsNativeFiles && extension.includes('native')),
    ),
    packageFilter: manifest =>
      typeof manifest['react-native'] === 'string'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
};
