require("tsx/cjs");

const {
  colorTokens,
  featureColors,
  FEATURE_GLYPH_COLOR,
} = require("../../src/constants/color-tokens");

const { light, dark } = colorTokens;

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: "widget",
  name: "TidefernWidget",
  displayName: config.name,
  // The first version in which a small widget can have two links.
  deploymentTarget: "17.0",
  entitlements: config.ios.entitlements,
  colors: {
    ...Object.fromEntries(
      Object.keys(light).map((name) => [name, { light: light[name], dark: dark[name] }]),
    ),
    checklist: featureColors.checklist,
    water: featureColors.water,
    glyph: FEATURE_GLYPH_COLOR,
  },
});
