const { getConfig } = require('expo/config');
const path = require('node:path');

// The development build is compiled from the root project; this one supplies only its manifest.
module.exports = ({ projectRoot }) => {
  const { exp: rootConfig } = getConfig(path.resolve(projectRoot, '../..'));
  const { name, slug, scheme, version, platforms, extra } = rootConfig;
  return { name, slug, scheme, version, platforms, extra };
};
