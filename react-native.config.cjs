const { spawnSync } = require('node:child_process')
const { commands } = require('react-native/react-native.config.js')

const bundle = commands.find(command => command.name === 'bundle')

// `react-native bundle` builds its data first, and a release for a phone refuses the sample questions.
function bundleWithData (argv, config, options) {
  const isRelease = !options.dev && options.platform !== 'web'
  const { status } = spawnSync(process.execPath, ['scripts/data.js', ...(isRelease ? ['--official'] : [])], { cwd: __dirname, stdio: 'inherit' })
  if (status !== 0) process.exit(1)
  return bundle.func(argv, config, options)
}

module.exports = { commands: [{ ...bundle, func: bundleWithData }] }
