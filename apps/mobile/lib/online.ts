// Whether the server can be reached: the device has a network, and the last request got through.
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { create } from 'zustand';

const useLink = create(() => ({ hasNetwork: true, serverAnswers: true }));

const isUp = (link: ReturnType<typeof useLink.getState>) => link.hasNetwork && link.serverAnswers;

export const useOnline = () => useLink(isUp);

export const isOnline = () => isUp(useLink.getState());

export function noteServerAnswers(serverAnswers: boolean) {
  if (serverAnswers !== useLink.getState().serverAnswers) useLink.setState({ serverAnswers });
}

/** Calls `listener` each time the app comes back online, until the result is called. */
export const onReconnect = (listener: () => void) =>
  useLink.subscribe((link, before) => {
    if (isUp(link) && !isUp(before)) listener();
  });

export function watchNetwork() {
  // A network that has just come back deserves a try, whatever the last request said.
  const apply = ({ isConnected }: NetworkState) =>
    useLink.setState({ hasNetwork: isConnected !== false, serverAnswers: true });
  void getNetworkStateAsync().then(apply);
  const subscription = addNetworkStateListener(apply);
  return () => subscription.remove();
}
