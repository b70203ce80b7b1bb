import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';
import {readValue, writeValue} from '../../storage/keyValues';
import {updateSyncState} from '../../sync/syncSlice';
import {readUnsentCount} from '../../sync/unsentCount';
import {setSession} from './sessionSlice';

const ACCOUNT_KEY = 'account';
const SIGNED_OUT = {status: 'signedOut', account: null};

/** The device's records and outbox belong to one active membership. Returns its id, or null. */
function getDataOwnerId(account) {
  return account?.membership?.state === 'active' ? account.membership.id : null;
}

/**
 * Owns every change of the session, one at a time.
 * @param {() => Promise<void>} options.stopSync Resolves once sync has stopped using the session.
 * @param {() => Promise<void>} options.eraseData Erases the database, its key, the files and the state in memory.
 */
export function createSessionController({store, database, api, tokenStore, files, stopSync, eraseData}) {
  const runExclusively = pLimit(1);
  const getSession = () => store.getState().session;

  async function storeAccount(account) {
    await database.transaction((transaction) => writeValue(transaction, ACCOUNT_KEY, account));
    store.dispatch(setSession({status: 'signedIn', account}));
  }

  /** Erases the device's data, and tells a removed member how many changes were lost. */
  async function eraseAccountData({isRemoved}) {
    const clinicName = getSession().account?.membership?.clinic.name;
    await stopSync();
    const unsentCount = await readUnsentCount(database);
    await eraseData();
    if (isRemoved) {
      store.dispatch(updateSyncState({removal: {clinicName, unsentCount}}));
    }
  }

  async function eraseDataOfOtherOwner(account) {
    const ownerId = getDataOwnerId(getSession().account);
    if (ownerId !== null && ownerId !== getDataOwnerId(account)) {
      await eraseAccountData({isRemoved: account.membership?.id === ownerId});
    }
  }

  async function endSession({isRemoved}) {
    const tokens = tokenStore.getTokens();
    await eraseAccountData({isRemoved});
    await tokenStore.clearTokens();
    store.dispatch(setSession(SIGNED_OUT));
    if (tokens) {
      // Sign-out works offline: the server's token then expires unused.
      api.post('/auth/logout', {refreshToken: tokens.refreshToken}).catch(() => {});
    }
  }

  function setAccount(account) {
    return runExclusively(async () => {
      const session = getSession();
      // A response can arrive after the session that asked for it has ended.
      if (session.status === 'signedIn' && session.account.user.id === account.user.id) {
        await eraseDataOfOtherOwner(account);
        await storeAccount(account);
      }
    });
  }

  async function refreshAccount() {
    const {data: account} = await api.get('/me');
    await setAccount(account);
    return account;
  }

  async function expireSession() {
    if (getSession().status === 'signedIn') {
      await stopSync();
      await tokenStore.clearTokens();
      store.dispatch(setSession({status: 'expired', account: getSession().account}));
    }
  }

  async function copyFeedFieldsToAccount() {
    const {status, account} = getSession();
    if (status !== 'signedIn' || getDataOwnerId(account) === null) {
      return;
    }
    const {user, membership} = account;
    const member = await database.getRecord('member', membership.id);
    const clinic = await database.getRecord('clinic', membership.clinic.id);
    if (member?.state !== 'active' || !clinic) {
      return;
    }
    const nextAccount = {
      user: {...user, displayName: member.displayName},
      membership: {...membership, role: member.role, clinic: {...membership.clinic, name: clinic.name}},
    };
    if (!isEqual(nextAccount, account)) {
      await storeAccount(nextAccount);
    }
  }

  database.subscribe((changedTypes) => {
    if (changedTypes.has('member') || changedTypes.has('clinic')) {
      runExclusively(copyFeedFieldsToAccount);
    }
  });

  return {
    setAccount,
    refreshAccount,

    async restoreSession() {
      const account = await readValue(database, ACCOUNT_KEY);
      if (account) {
        store.dispatch(setSession({status: tokenStore.getTokens() ? 'signedIn' : 'expired', account}));
      } else {
        // Completes an interrupted sign-out. The iOS keychain also outlives an uninstall.
        await tokenStore.clearTokens();
        await files.removeAllFiles();
      }
    },

    startSession: ({accessToken, refreshToken, account}) =>
      runExclusively(async () => {
        // The erasure comes first, so that new tokens are never stored beside another user's outbox.
        await eraseDataOfOtherOwner(account);
        await tokenStore.setTokens({accessToken, refreshToken});
        await storeAccount(account);
      }),

    signOut: () => runExclusively(() => endSession({isRemoved: false})),

    handleAccessDenied(code) {
      const isActiveMember = () => getDataOwnerId(getSession().account) !== null;
      if (code === 'unauthorized') {
        runExclusively(expireSession);
      } else if (code === 'membership_removed') {
        runExclusively(() => isActiveMember() && endSession({isRemoved: true}));
      } else if (isActiveMember()) {
        // The member left the clinic on another device. If this request fails, the next sync cycle repeats it.
        refreshAccount().catch(() => {});
      }
    },
  };
}
