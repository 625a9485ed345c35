const fs = require('node:fs')
const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

function resolveRequest (context, name, platform) {
  if (platform !== 'web') return context.resolveRequest(context, name, platform)
  const webName = name === 'react-native' ? 'react-native-web' : name
  return context.resolveRequest({ ...context, preferNativePlatform: false }, webName, platform)
}

const servePreviewPage = metro => (request, response, next) => {
  if (request.url !== '/preview') return metro(request, response, next)
  response.setHeader('Content-Type', 'text/html')
  response.end(fs.readFileSync(path.join(__dirname, 'preview/index.html')))
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { platforms: ['android', 'ios', 'native', 'web'], resolveRequest },
  server: { enhanceMiddleware: servePreviewPage }
})
