const { getConfig } = require('expo/config');
const { existsSync } = require('node:fs');
const path = require('node:path');

// The development build is compiled from the root project; this one supplies only its manifest.
module.exports = ({ projectRoot }) => {
  const rootDirectory = path.resolve(projectRoot, '../..');
  // Expo loads only the env files in `projectRoot`, and GOOGLE_MAPS_API_KEY is set in the root's.
  const envPath = path.join(rootDirectory, '.env.local');
  if (existsSync(envPath)) process.loadEnvFile(envPath);

  const { name, slug, scheme, version, platforms, extra } = getConfig(rootDirectory).exp;
  return { name, slug, scheme, version, platforms, extra };
};
