import config from '../../../app.config';

it("leaves out the router's sitemap screen", () => {
  expect(config.plugins).toContainEqual(['expo-router', { sitemap: false }]);
});
