module.exports = {
  presets: ['babel-preset-expo'],
  // drizzle-kit's migration index imports each .sql file as a string.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
