const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repositoryRoot = path.resolve(__dirname, '../..');
const appDirectory = path.join(repositoryRoot, 'app');

module.exports = mergeConfig(getDefaultConfig(appDirectory), {
  projectRoot: appDirectory,
  watchFolders: [repositoryRoot],
  server: { unstable_serverRoot: repositoryRoot },
  reporter: { update() {} },
  resolver: {
    platforms: ['web'],
    nodeModulesPaths: [
      path.join(appDirectory, 'node_modules'),
      path.join(repositoryRoot, 'node_modules'),
    ],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  serializer: {
    getPolyfills: () => [],
    getModulesRunBeforeMainModule: () => [],
  },
});
