import type { Cancel } from '@mbi/sync';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

const NO_NETWORK = 'none';

/**
 * Reports a network being lost, joined or swapped, and the server answering again. A failed probe
 * is not reported: on a slow line that would cut short a sync that is getting through.
 */
export function watchConnection(serverUrl: string, onChange: (isOnline: boolean) => void): Cancel {
  // By default NetInfo asks Google, or the system. A shop's network may reach the server and no more.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  let lastNetwork: string | undefined;
  let wasServerSilent = false;
  const unsubscribe = NetInfo.addEventListener((state: NetInfoState) => {
    const network = state.isConnected === false ? NO_NETWORK : state.type;
    const isOnline = network !== NO_NETWORK;
    const hasMoved = lastNetwork === undefined ? !isOnline : network !== lastNetwork;
    const isServerBack = wasServerSilent && state.isInternetReachable === true;
    lastNetwork = network;
    if (hasMoved || isServerBack) {
      wasServerSilent = false;
      onChange(isOnline);
    } else if (state.isInternetReachable === false) wasServerSilent = true;
  });

  return () => {
    unsubscribe();
    NetInfo.configure({ reachabilityShouldRun: () => false });
  };
}
