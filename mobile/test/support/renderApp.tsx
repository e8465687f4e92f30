import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { openCatalogue } from '@/data/catalogue/catalogue.service';
import { ScreenFrame } from '@/navigation/ScreenFrame';
import { AppProviders } from '@/providers/AppProviders';
import { migrateDatabase } from '@/services/database/migrate';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { queryClient } from '@/services/query/queryClient';

const Stack = createNativeStackNavigator();

afterEach(() => queryClient.clear());

/** Real SQLite with the starter catalogue, as after a first launch. */
export async function openPhoneData() {
  await migrateDatabase(phoneDatabase);
  await openCatalogue();
}

/** Renders one screen inside the app's providers. */
export async function renderScreen(Screen, params?) {
  await openPhoneData();
  return render(
    <AppProviders>
      <NavigationContainer>
        <Stack.Navigator screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}>
          <Stack.Screen name="Tested" component={Screen} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
}
