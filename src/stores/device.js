import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { v4 as newId } from 'uuid';
import { networkOf } from './network';
import { openServices } from './services';

/** Sample data has a database of its own, so that it can never be shown as live. */
export async function openDeviceServices({ createFeed, isSample = false }) {
  const storage = createAsyncStorage(isSample ? 'grid-trace-sample' : 'grid-trace');
  return { ...(await openServices({ storage, createFeed, newId })), isSample };
}

/** Tells the services when the app or its connection comes and goes. Returns the function that stops it. */
export function watchDevice({ clock, connection, toast }) {
  // Left to itself, NetInfo polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const onNetInfo = state => connection.setNetwork(networkOf(state));
  const stopNetInfo = NetInfo.addEventListener(onNetInfo);
  const onAppState = state => clock.setForeground(state !== 'background');
  const appState = AppState.addEventListener('change', state => {
    onAppState(state);
    // iOS can miss a change of connection while the app is in the background.
    if (state === 'active') NetInfo.refresh().then(onNetInfo);
  });
  onAppState(AppState.currentState);
  return () => {
    stopNetInfo();
    appState.remove();
    clock.setForeground(false);
    toast.dismiss();
  };
}
