const { palettes } = require('./src/theme/tokens.js');

/** Adds to app.json the settings that take a colour. */
module.exports = ({ config }) => ({
  ...config,
  android: {
    ...config.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.dark.accent.hue,
    },
  },
  plugins: [
    ...config.plugins,
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: palettes.light.page,
        dark: { image: './assets/splash.png', backgroundColor: palettes.dark.page },
      },
    ],
  ],
});
