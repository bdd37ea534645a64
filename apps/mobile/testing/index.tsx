// Runs the whole app under Jest, with its real routes, against the real server.
import { meRoutes } from '@fleet/core/accounts';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Alert } from 'react-native';
import { queryClient } from '@/lib/api';
import { rememberServer, saveSession, useSession } from '@/lib/session';
import type { ApiClient } from '../../../packages/simulator/src/api';
import { createTestOrg, type OrgOptions } from '../../server/testing/organizations';
import { switchRadio } from './radio';

export { apiClient } from '../../../packages/simulator/src/api';
export { TEST_PASSWORD, uniqueEmail } from '../../server/testing/organizations';

export const serverUrl = process.env.FLEET_TEST_SERVER ?? '';

export const newOrg = (options?: OrgOptions) => createTestOrg(serverUrl, options);

/** Starts the app at a path, signed in when given a user. Called again, it restarts the app. */
export async function openApp(path: string, user?: ApiClient) {
  if (screen.isDetached === undefined) screen.unmount();
  if (user) {
    await rememberServer(serverUrl);
    await saveSession(user.token ?? '', await user.call(meRoutes.read));
  }
  useSession.setState(useSession.getInitialState());
  queryClient.clear();
  // Not renderRouter, which switches to fake timers.
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(<ExpoRoot context={getMockContext('./app')} location={path} />);
}

export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const fill = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const setAirplaneMode = (on: boolean) => act(() => switchRadio(!on));

/** Presses this button in the next system alert. */
export const answerNextAlert = (text: string) =>
  jest
    .spyOn(Alert, 'alert')
    .mockImplementationOnce((_title, _message, buttons) =>
      buttons?.find((button) => button.text === text)?.onPress?.(),
    );
