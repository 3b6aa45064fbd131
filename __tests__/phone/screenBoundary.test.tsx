import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ScreenBoundary } from '../../src/components/app/ScreenBoundary';
import { ThemeProvider } from '../../src/context/ThemeContext';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const Stack = createNativeStackNavigator();

it('shows why a screen failed to draw, and draws it again on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('The date is not valid.');
    return <Text>Mended</Text>;
  }
  render(
    <ThemeProvider preference="light">
      <NavigationContainer>
        <Stack.Navigator
          screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
        >
          <Stack.Screen name="Fragile" component={Fragile} />
        </Stack.Navigator>
      </NavigationContainer>
    </ThemeProvider>,
  );
  expect(await screen.findByText('The date is not valid.')).toBeOnTheScreen();

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
