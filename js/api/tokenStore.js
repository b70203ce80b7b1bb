const TOKENS_KEY_NAME = 'tokens';

/** Keeps the access and refresh tokens in the platform's key store, with a copy in memory. */
export async function openTokenStore(keyStore) {
  let tokens = JSON.parse(await keyStore.getItem(TOKENS_KEY_NAME));

  return {
    getTokens: () => tokens,
    async setTokens({accessToken, refreshToken}) {
      tokens = {accessToken, refreshToken};
      await keyStore.setItem(TOKENS_KEY_NAME, JSON.stringify(tokens));
    },
    async clearTokens() {
      tokens = null;
      await keyStore.removeItem(TOKENS_KEY_NAME);
    },
  };
}

export function formatAuthorization(tokens) {
  return `Bearer ${tokens.accessToken}`;
}
