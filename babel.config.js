// Jest runs CommonJS, which has no import(). Only the navigator uses it.
const importAsRequire = {
  test: './src/navigation',
  plugins: ['@babel/plugin-transform-dynamic-import', '@babel/plugin-transform-modules-commonjs'],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: api.env('test') ? [importAsRequire] : [],
});
