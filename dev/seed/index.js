import { API_URL } from '../addresses';
import { pushRecords, signUp } from '../serverRequests';
import { buildDemoRecords } from './buildDemoRecords';

const DEMO_LOGIN = { email: 'demo@rillbook.test', password: 'riverbend-farm' };

async function seedDemoAccount() {
  try {
    const records = buildDemoRecords();
    await pushRecords(await signUp(DEMO_LOGIN), records);
    console.log(
      `Created the demo farm with ${records.zone.length} zones and ${records.irrigationEvent.length} events.`,
    );
  } catch (error) {
    if (!error.message.includes('email_taken')) {
      throw error;
    }
    console.log('The demo account already exists, and is unchanged. To seed it afresh, delete it in Settings.');
  }
  console.log(`Sign in as ${DEMO_LOGIN.email} with the password ${DEMO_LOGIN.password}`);
}

seedDemoAccount().catch((error) => {
  const isServerDown = error.cause?.code === 'ECONNREFUSED';
  console.error(isServerDown ? `No server is listening at ${API_URL}. Start it with "npm run dev".` : error);
  process.exitCode = 1;
});
