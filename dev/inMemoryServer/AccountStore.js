import {randomUUID} from 'crypto';
import {ApiError} from './ApiError';

/** Users and their tokens. Tests clear the token maps to expire a token or a session. */
export class AccountStore {
  accountsByAccessToken = new Map();
  accountsByRefreshToken = new Map();
  #loginsByEmail = new Map();

  register({email, password, displayName}) {
    const account = {user: {id: randomUUID(), email, displayName, hasPassword: true}, membership: null};
    this.#loginsByEmail.set(email, {password, account});
    return this.logIn({email, password});
  }

  logIn({email, password}) {
    const login = this.#loginsByEmail.get(email);
    if (!login || login.password !== password) {
      throw new ApiError('invalid_credentials');
    }
    return {...this.#issueTokens(login.account), account: login.account};
  }

  refresh({refreshToken}) {
    return this.#issueTokens(this.#findAccount(this.accountsByRefreshToken, refreshToken));
  }

  authenticate(authorization = '') {
    return this.#findAccount(this.accountsByAccessToken, authorization.replace('Bearer ', ''));
  }

  removeMember(email) {
    this.#loginsByEmail.get(email).account.membership.state = 'removed';
  }

  #findAccount(accountsByToken, token) {
    if (!accountsByToken.has(token)) {
      throw new ApiError('unauthorized');
    }
    return accountsByToken.get(token);
  }

  #issueTokens(account) {
    const tokens = {accessToken: randomUUID(), refreshToken: randomUUID()};
    this.accountsByAccessToken.set(tokens.accessToken, account);
    this.accountsByRefreshToken.set(tokens.refreshToken, account);
    return tokens;
  }
}
