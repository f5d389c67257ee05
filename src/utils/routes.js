export const TAB_NAMES = ['Home', 'Vitals', 'Care', 'Consult', 'Pharmacy'];

/** Navigates to a stack screen, or back to the tabs when `name` is a tab. */
export const openRoute = (navigation, name, params) => {
  if (TAB_NAMES.includes(name)) {
    navigation.navigate('Tabs', { screen: name, params }, { pop: true });
  } else {
    navigation.navigate(name, params);
  }
};
