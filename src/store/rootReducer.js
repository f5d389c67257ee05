import { combineReducers } from '@reduxjs/toolkit';
import { accountReducers } from './accountReducers';
import { preferencesReducer } from './preferencesSlice';
import { sessionExpired, sessionReducer, signedIn } from './sessionSlice';

const accountReducer = combineReducers(accountReducers);
const emptyAccount = accountReducer(undefined, { type: 'account/initialized' });

const slicesReducer = combineReducers({
  session: sessionReducer,
  preferences: preferencesReducer,
  account: accountReducer,
  suspendedAccounts: (accountsByUserId = {}) => accountsByUserId,
});

/** Runs the slices, then keeps `state.account` equal to the signed-in account's own state. */
export const rootReducer = (previousState, action) => {
  const state = slicesReducer(previousState, action);

  if (signedIn.match(action)) {
    const { [action.payload.userId]: account, ...suspendedAccounts } =
      state.suspendedAccounts;
    return {
      ...state,
      account: { ...emptyAccount, ...account },
      suspendedAccounts,
    };
  }
  if (sessionExpired.match(action) && previousState.session.userId) {
    const suspendedAccounts = {
      ...state.suspendedAccounts,
      [previousState.session.userId]: previousState.account,
    };
    return { ...state, account: emptyAccount, suspendedAccounts };
  }
  return state.session.userId ? state : { ...state, account: emptyAccount };
};
