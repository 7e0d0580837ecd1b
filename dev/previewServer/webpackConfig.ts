import path from 'node:path';

import webpack, {type Configuration} from 'webpack';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Packages that publish JSX or worklets, which Babel has to compile. */
const UNCOMPILED_PACKAGES =
  /node_modules[\\/](@gorhom|react-native-(reanimated|worklets|root-toast|root-siblings))[\\/]/;

export function createWebpackConfig(
  mode: 'development' | 'production',
  outputDirectory?: string,
): Configuration {
  const babelLoader = {
    loader: 'babel-loader',
    options: {
      configFile: false,
      envName: mode,
      cacheDirectory: true,
      // Reanimated depends on a CommonJS package, into which Babel must not insert `import`.
      sourceType: 'unambiguous',
      presets: [['module:@react-native/babel-preset', {disableImportExportTransform: true}]],
      plugins: ['react-native-worklets/plugin'],
    },
  };
  const svgLoader = {loader: '@svgr/webpack', options: {native: true, svgo: false}};

  return {
    mode,
    context: PROJECT_DIRECTORY,
    entry: {app: './dev/preview/app/main.tsx', frame: './dev/preview/frame/main.tsx'},
    output: {path: outputDirectory, publicPath: '/'},
    // Minifying would only slow the build: the bundle is loaded from loopback.
    optimization: {minimize: false},
    devtool: mode === 'development' && 'cheap-module-source-map',
    performance: false,
    stats: 'errors-warnings',
    infrastructureLogging: {level: 'warn'},
    resolve: {
      alias: {'react-native$': 'react-native-web', '@': path.join(PROJECT_DIRECTORY, 'src')},
      // The .web extensions select the libraries' browser builds. The app has no such files.
      extensions: ['.web.js', '.js', '.ts', '.tsx', '.json'],
    },
    module: {
      rules: [
        {test: /\.(m?js|tsx?)$/, resolve: {fullySpecified: false}},
        {
          test: /\.(js|tsx?)$/,
          include: [{not: /node_modules/}, UNCOMPILED_PACKAGES],
          use: babelLoader,
        },
        {test: /\.svg$/, use: svgLoader},
        {test: /\.png$/, type: 'asset/resource'},
      ],
    },
    plugins: [
      new webpack.DefinePlugin({
        __DEV__: mode === 'development',
        'process.env.JEST_WORKER_ID': 'undefined',
      }),
    ],
  };
}
