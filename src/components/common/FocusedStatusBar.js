import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Styles the status bar only while its screen is focused, since other screens stay mounted. */
const FocusedStatusBar = ({ barStyle }) =>
  useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;

export default FocusedStatusBar;
