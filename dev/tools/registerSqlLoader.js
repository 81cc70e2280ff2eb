// Lets a script that runs under tsx import a .sql migration as a string, as Babel does for the app.
const { readFileSync } = require('node:fs');

require.extensions['.sql'] = (sqlModule, filePath) => {
  sqlModule.exports = readFileSync(filePath, 'utf8');
};
