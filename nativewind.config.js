const path = require('node:path')

module.exports = {
  input: path.join(__dirname, 'src/theme/global.css'),
  configPath: path.join(__dirname, 'tailwind.config.ts'),
  // NativeWind's default of 14 would render phones at 87.5% of the design's sizes.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
}
