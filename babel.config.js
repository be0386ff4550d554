module.exports = (api) => {
  // Jest applies no className styles, so it needs no NativeWind transform.
  if (api.env('test')) return { presets: ['babel-preset-expo'] }
  return { presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'] }
}
