// For large packages that need nothing but their imports turned into `require`. Babel takes far longer.
const { transformSync } = require('esbuild');

exports.process = (source) => ({ code: transformSync(source, { format: 'cjs' }).code });
