const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(PROJECT_ROOT), {
  projectRoot: PROJECT_ROOT,
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    // Drops the "react-native" export condition. Metro adds "browser" for platform=web.
    unstable_conditionNames: [],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: { assetRegistryPath: 'react-native-web/asset-registry' },
  server: {
    enhanceMiddleware: middleware => (request, response, next) => {
      if (request.url.split('?')[0] !== '/') {
        return middleware(request, response, next);
      }
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(fs.readFileSync(path.join(__dirname, 'index.html')));
    },
  },
});
