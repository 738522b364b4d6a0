import { createCrashlyticsReporter } from './crashlyticsReporter';

// The real library is loaded, and Jest has none of its native modules.
it('discards an error in a build without Firebase', () => {
  const error = new Error('GET /plans returned 500.');

  expect(() => createCrashlyticsReporter(false).recordError(error)).not.toThrow();
});
