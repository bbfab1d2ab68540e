import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as Localization from 'expo-localization';
import * as Sharing from 'expo-sharing';
import * as Speech from 'expo-speech';
import * as SQLite from 'expo-sqlite';
import { AppState } from 'react-native';

import { createAuthClient } from '../api/authClient';
import { createHttpClient } from '../api/httpClient';
import { App } from '../App';
import { ServicesContext } from '../context/ServicesContext';
import { ThemeProvider } from '../context/ThemeContext';
import { createAppStateStore } from '../platform/createAppStateStore';
import { createFileExchange } from '../platform/createFileExchange';
import { createHaptics } from '../platform/createHaptics';
import { createSpeech } from '../platform/createSpeech';
import { createTokenStore } from '../platform/createTokenStore';
import { readDeviceLocale } from '../platform/readDeviceLocale';
import { systemClock } from '../platform/systemClock';
import { createServices } from '../services/createServices';
import { createSimulatedDevices } from './createSimulatedDevices';
import { createStandIns } from './createStandIns';
import { createDevTools } from './devTools';
import { browserFileExchange } from './fakes/browserFileExchange';
import { createFakeSecureStore } from './fakes/createFakeSecureStore';
import { DialogHost } from './fakes/DialogHost';
import { DevPanel } from './panel/DevPanel';

// The dev server runs on Metro's host. A phone has that host in its manifest, a browser in its URL.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;
const serverUrl = `http://${metroHost}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? '3000'}`;
const httpClient = createHttpClient(serverUrl, fetch, systemClock);

const standIns = createStandIns(systemClock);
standIns.libraries.healthConnect.attachStorage(AsyncStorage);
const devices = createSimulatedDevices(standIns.bleTransport);

const services = createServices({
  ...standIns,
  clock: systemClock,
  createId: randomUUID,
  appState: createAppStateStore(AppState),
  deviceLocale: readDeviceLocale(Localization),
  openDatabase: SQLite.openDatabaseAsync,
  deleteDatabase: SQLite.deleteDatabaseAsync,
  keyValueStorage: AsyncStorage,
  tokenStore: createTokenStore(createFakeSecureStore(AsyncStorage)),
  fileExchange:
    typeof document === 'undefined'
      ? createFileExchange({ DocumentPicker, FileSystem, Sharing, SQLite })
      : browserFileExchange,
  httpClient,
  authClient: createAuthClient(httpClient),
  speech: createSpeech(Speech),
  haptics: createHaptics(Haptics),
});

const devTools = createDevTools(services, standIns);
// For the browser's console and the Playwright tests.
Object.assign(globalThis, { devTools, devices });

registerRootComponent(() => (
  <>
    <App services={services} />
    <ServicesContext value={services}>
      <ThemeProvider>
        <DialogHost dialogs={standIns.dialogs} />
        <DevPanel
          devTools={devTools}
          devices={devices}
          actions={[{ label: 'Load a year of sample data', runAction: devTools.loadSampleData }]}
        />
      </ThemeProvider>
    </ServicesContext>
  </>
));
