const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  plugins: [
    ['transform-inline-environment-variables', { include: ['TEZGAH_API_URL'] }],
  ],
  env: {
    // Without the version of @babel/runtime, Babel copies its newer helpers into every module.
    production: { presets: [[PRESET, { enableBabelRuntime: '^7.25.0' }]] },
  },
};
