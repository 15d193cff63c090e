import '../../../../testing/deviceApp';

import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, TextInput } from 'react-native';

import { tap } from '../../../../testing/touches';
import { PillButton } from '../../buttons/PillButton';
import { Sheet } from '../Sheet';

const Stack = createStackNavigator();
const field = createRef();

async function press(name) {
  tap(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

/** Returns the roles of what the screen reader is sent to, in order. */
async function openSheet(firstFocus) {
  const focused = [];
  jest
    .spyOn(AccessibilityInfo, 'sendAccessibilityEvent')
    .mockImplementation(({ props }, type) => focused.push(`${type} ${props.role}`));
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false, presentation: 'modal' }}>
        <Stack.Screen name="Page">
          {({ navigation }) => <PillButton label="Open" onPress={() => navigation.navigate('Sheet')} />}
        </Stack.Screen>
        <Stack.Screen name="Sheet">
          {() => (
            <Sheet title="Title" firstFocus={firstFocus}>
              <TextInput ref={field} role="searchbox" />
            </Sheet>
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await press('Open');
  return focused;
}

test('a screen reader moves to a sheet’s title, and back when it closes', async () => {
  const focused = await openSheet();
  expect(focused).toEqual(['focus heading']);
  await press('Close');
  expect(focused).toEqual(['focus heading', 'focus button']);
});

test('a sheet can give a field the keyboard and the screen reader', async () => {
  expect(await openSheet(field)).toEqual(['focus searchbox']);
  expect(field.current.focus).toHaveBeenCalledTimes(1);
  await press('Close');
});
