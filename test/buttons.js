import { screen } from '@testing-library/react-native';

export const getButton = name => screen.getByRole('button', { name });

export const findButton = name => screen.findByRole('button', { name });

export const pressButton = (user, name) => user.press(getButton(name));
