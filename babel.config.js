module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's migration bundle imports its .sql files as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
