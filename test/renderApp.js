import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../App';
import { saveSession } from '../src/services/session/sessionStorage';
import { buildFarm } from './builders';
import { createFakeAdapters } from './fakes/fakeAdapters';
import { createFakeApi } from './fakes/fakeApi';

/** The fake clock's default time: five days after buildEvent's default start. */
export const NOW = '2026-01-20T12:00:00.000Z';

const PHONE = { width: 390, height: 844, scale: 2, fontScale: 1 };
const TABLET = { ...PHONE, width: 1280, height: 800 };

function prepareDevice({ api = createFakeApi(), adapters, locale, isTablet = false, now = NOW }) {
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask'] });
  const window = isTablet ? TABLET : PHONE;
  Dimensions.set({ window, screen: window });
  return { api, adapters: { ...createFakeAdapters({ api, locale }), ...adapters } };
}

async function launchApp({ api, adapters }) {
  await render(<App adapters={adapters} />);
  return {
    api,
    adapters,
    /** Simulates the app being killed and opened again on the same device. */
    async restart() {
      await screen.unmount();
      await render(<App adapters={adapters} />);
    },
  };
}

/** Renders the whole app at Sign in. Options: `api`, `adapters` and `locale` overrides, `isTablet`, `now`. */
export function renderSignedOutApp(options = {}) {
  return launchApp(prepareDevice(options));
}

/** Renders the whole app, signed in to an account that has exactly `records`, which are keyed by table. */
export async function renderSignedInApp({ records, ...options } = {}) {
  const device = prepareDevice(options);
  await saveSession(device.adapters.secureStore, device.api.createAccount({ records }));
  return launchApp(device);
}

/** Renders the whole app at Zones Map, signed in to an account that has a farm and `records`. */
export async function renderApp({ records, ...options } = {}) {
  const app = await renderSignedInApp({ records: { farm: [buildFarm()], ...records }, ...options });
  await screen.findAllByRole('tab');
  return app;
}
