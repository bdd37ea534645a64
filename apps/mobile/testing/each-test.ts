// Each test starts on a phone where the app has just been installed.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { installRadio, switchRadio } from './radio';

installRadio();
configure({ asyncUtilTimeout: 40_000 });

// Answers from a real server arrive whenever they like, never inside act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

afterEach(async () => {
  cleanup();
  switchRadio(true);
  const { endSession, takeHeldLink, useSession } = jest.requireActual('@/lib/session');
  await endSession();
  takeHeldLink();
  useSession.setState(useSession.getInitialState());
  jest.requireActual('@/lib/api').queryClient.clear();
  await AsyncStorage.clear();
});
