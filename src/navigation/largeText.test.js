import { screen } from '@testing-library/react-native';
import { Dimensions, ScrollView, StyleSheet } from 'react-native';
import { renderScreen } from '../../test/renderScreen';
import { Button, ListRow, Screen } from '../components/common';
import SignInScreen from '../screens/auth/SignInScreen';
import { TAB_NAMES } from '../utils/routes';
import TabBar from './TabBar';

// The safe-area mock has a frame 320 pt wide.
const renderAtLargestScale = Component => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
  return renderScreen(Component, { displayMode: 'large' });
};

test('at 320 pt, 200% system font and large mode, all five tabs keep a readable label', async () => {
  const tabs = TAB_NAMES.map(name => ({ name, icon: 'pill', area: {} }));
  const state = {
    index: 0,
    routes: TAB_NAMES.map(name => ({ key: name, name })),
  };

  await renderAtLargestScale(() => (
    <TabBar tabs={tabs} state={state} insets={{ bottom: 0 }} />
  ));

  for (const name of TAB_NAMES) {
    const { style, allowFontScaling } = screen.getByText(name).props;
    expect(allowFontScaling).toBe(false);
    expect(StyleSheet.flatten(style).fontSize).toBeCloseTo(13.3, 1);
  }
});

test('at 320 pt, 200% system font and large mode, the footer scrolls with the content', async () => {
  await renderAtLargestScale(() => (
    <Screen title="Checkout" footer={<Button label="Pay" />}>
      <ListRow title="Total" value="$11.00" />
    </Screen>
  ));

  expect(
    screen.UNSAFE_getByType(ScrollView).findAllByProps({ label: 'Pay' }),
  ).toHaveLength(1);
});

test('at 320 pt, 200% system font and large mode, the sign-in field has a visible label', async () => {
  await renderAtLargestScale(SignInScreen);

  expect(screen.getByText('Phone number')).toBeOnTheScreen();
});
