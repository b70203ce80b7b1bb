/** The server's address. Babel replaces the expression with the value that the bundler's environment has. */
export const API_BASE_URL = process.env.API_BASE_URL;

if (!API_BASE_URL) {
  throw new Error('API_BASE_URL was not set when this bundle was built. Start Metro with npm run dev, or set it.');
}
