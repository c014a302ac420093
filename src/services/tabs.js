/** A phone runs one copy of the app, so every turn is its own. */
export const tabs = {
  exclusively: (work) => work({ othersWrote: false }),
  onWrite: () => () => {},
};
