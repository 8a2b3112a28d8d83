import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { apiCaller } from '@/tests/support/arrange';
import { demo, launchApp } from './support/phone';

test('a link signs a new person in, and the token is kept in the secure store alone', async () => {
  const { screen, user } = await launchApp({ email: 'sam@example.com' });
  await user.paste(await screen.findByLabelText('Your name'), 'Sam');
  await user.press(screen.getByRole('button', { name: 'Continue' }));
  expect(await screen.findByText('No groups yet')).toBeOnTheScreen();

  const { token } = JSON.parse(await SecureStore.getItemAsync('session')).value;
  expect(await apiCaller(demo.url, token)('GET', '/me')).toMatchObject({ displayName: 'Sam' });
  const plainStorage = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plainStorage)).not.toContain(token);
});

test('a phone that knows no server asks for its address before the email', async () => {
  await AsyncStorage.setItem('server-address', JSON.stringify({ version: 1, value: '' }));
  const { screen, user } = await launchApp();

  const address = await screen.findByLabelText('Server address');
  expect(screen.queryByLabelText('Email')).toBeNull();
  await user.paste(address, ` ${demo.url.replace('http://', '')}/ `);
  await user.press(screen.getByRole('button', { name: 'Use this server' }));
  await user.paste(await screen.findByLabelText('Email'), 'sam@example.com');
  await user.press(screen.getByRole('button', { name: 'Send sign-in link' }));

  expect(await screen.findByLabelText('Sign-in code')).toBeOnTheScreen();
});
