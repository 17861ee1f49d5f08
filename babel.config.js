// Used by Jest only. Metro applies the same preset by default, with the Hermes profile.
module.exports = {
  presets: [
    [
      "babel-preset-expo",
      // Tests mock Reanimated, so compiling its worklets would only cost time.
      { unstable_transformProfile: "hermes-stable", worklets: false, reanimated: false },
    ],
  ],
};
