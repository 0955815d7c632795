import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { DeviceContext } from '../../../src/services/device';

const Stack = createNativeStackNavigator();

/** Renders `component` as the only screen of a stack, inside `Provider`. */
export function renderInStack(component, device, Provider) {
  return renderAsync(
    <DeviceContext value={device}>
      <Provider>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Subject" component={component} />
          </Stack.Navigator>
        </NavigationContainer>
      </Provider>
    </DeviceContext>,
  );
}
