/** Replaces react-native-config. Each test starts as a build with no .env file. */
const config: Record<string, string | undefined> = {};

beforeEach(() => {
  config.API_URL = undefined;
  config.GOOGLE_MAPS_API_KEY = undefined;
});

export default config;
