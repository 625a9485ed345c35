const fs = require('node:fs')
const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const ON_WEB = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/modules/AssetRegistry'
}

function resolveRequest (context, name, platform) {
  if (platform !== 'web') return context.resolveRequest(context, name, platform)
  return context.resolveRequest({ ...context, preferNativePlatform: false }, ON_WEB[name] ?? name, platform)
}

const servePreviewPage = metro => (request, response, next) => {
  if (request.url.split('?')[0] !== '/preview') return metro(request, response, next)
  response.setHeader('Content-Type', 'text/html')
  response.end(fs.readFileSync(path.join(__dirname, 'preview/index.html')))
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { platforms: ['android', 'ios', 'native', 'web'], resolveRequest },
  server: { enhanceMiddleware: servePreviewPage }
})
