import { location as browserLocation } from '../../src/adapters/location';

// Beside the demo farm. The stand-in map has no geography, so a wide view of it would show nothing to trace.
const SIMULATED_POSITION = { lat: -19.5795, lng: 147.4035, accuracyM: 4 };

async function getPermission() {
  return (await browserLocation.getPermission()) === 'denied' ? 'denied' : 'granted';
}

/** Reports a fixed position, as a simulator does, until the browser's site settings allow or block location. */
export const location = {
  getPermission,
  requestPermission: getPermission,
  async getPosition() {
    return (await browserLocation.getPermission()) === 'granted' ? browserLocation.getPosition() : SIMULATED_POSITION;
  },
};
