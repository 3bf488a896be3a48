const fs = require('node:fs');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const {Terminal, TerminalReporter} = require('metro');
const phoneConfig = require('../metro.config');

const FONT_DIRECTORY = path.join(__dirname, '../android/app/src/main/res/font');

const STATIC_FILES = new Map([
  ['/', {file: path.join(__dirname, 'index.html'), type: 'text/html'}],
  [
    '/preview.css',
    {file: path.join(__dirname, 'preview.css'), type: 'text/css'},
  ],
  ...fs
    .readdirSync(FONT_DIRECTORY)
    .map(name => [
      `/fonts/${name}`,
      {file: path.join(FONT_DIRECTORY, name), type: 'font/ttf'},
    ]),
]);

/** Resolves as a browser bundler does. The renderer is the only mapped module. */
function resolveForBrowser(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

function serveStaticFiles(metroMiddleware) {
  return (request, response, next) => {
    const staticFile = STATIC_FILES.get(request.url.split('?')[0]);
    if (staticFile === undefined) {
      return metroMiddleware(request, response, next);
    }
    response.setHeader('Content-Type', staticFile.type);
    fs.createReadStream(staticFile.file).pipe(response);
  };
}

const terminal = new Terminal(process.stdout);
const terminalReporter = new TerminalReporter(terminal);

function reportEvent(event) {
  terminalReporter.update(event);
  if (event.type === 'server_listening') {
    terminal.log(`Open Candela at http://${event.address}:${event.port}`);
  }
}

module.exports = mergeConfig(phoneConfig, {
  reporter: {update: reportEvent},
  resolver: {
    platforms: ['web'],
    resolveRequest: resolveForBrowser,
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  server: {
    enhanceMiddleware: serveStaticFiles,
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
