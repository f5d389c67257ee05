const mapValues = (object, transform) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value)]),
  );

const convertDrafts = ({
  outbox: { draftsByThreadPath = {}, ...outbox },
  ...account
}) => ({
  ...account,
  outbox: {
    ...outbox,
    draftsByKey: mapValues(draftsByThreadPath, text => ({ text })),
  },
});

/** The redux-persist migrations of the saved state, by the version that each one produces. */
export const MIGRATIONS = {
  1: state => ({
    ...state,
    account: convertDrafts(state.account),
    suspendedAccounts: mapValues(state.suspendedAccounts, convertDrafts),
  }),
};
