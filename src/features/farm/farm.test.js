import { act, screen, waitFor } from '@testing-library/react-native';
import { buildFarm, buildPump } from '../../../test/builders';
import { renderApp, renderSignedInApp } from '../../../test/renderApp';
import { enterText, openTab, pressButton, pressControl } from '../../../test/userActions';

async function expectServerFarm(api, expectedFields) {
  await waitFor(() => expect(api.getRecords('farm')).toMatchObject([expectedFields]));
}

async function openFarmEditor(records) {
  const app = await renderApp({ records });
  await openTab('Settings');
  await pressButton('Farm details');
  return app;
}

async function saveCurrency(currency) {
  await pressButton(/^Currency: /);
  await enterText('Search', currency);
  await pressControl('radio', new RegExp(`^${currency}`));
  await pressButton('Save farm');
}

describe('Farm Setup', () => {
  async function openFarmSetup(locale) {
    const app = await renderSignedInApp({ locale });
    await enterText('Farm name', 'Riverbend Farm');
    return app;
  }

  test("prefills an Australian device's currency, time zone and season", async () => {
    const { api } = await openFarmSetup({ regionCode: 'AU', currencyCode: 'AUD', timeZone: 'Australia/Brisbane' });
    await pressButton('Save farm');
    await expectServerFarm(api, { currency: 'AUD', timeZone: 'Australia/Brisbane', seasonStartMonth: 7 });
  });

  test('stores the default cost as a rate in minor units', async () => {
    const { api } = await openFarmSetup();
    await enterText('Default cost per m³', '0,045');
    await pressButton('Save farm');
    await expectServerFarm(api, { defaultCostPerM3: 4.5 });
  });

  test('refuses a default cost that is not a number', async () => {
    await openFarmSetup();
    await enterText('Default cost per m³', '4c');
    await pressButton('Save farm');
    expect(await screen.findByText(/^Enter a number/)).toBeOnTheScreen();
  });

  test('refuses a blank name', async () => {
    await openFarmSetup();
    await enterText('Farm name', '  ');
    await pressButton('Save farm');
    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });
});

describe('Farm Editor', () => {
  test("keeps another device's change to a field that the user did not edit", async () => {
    const { api } = await openFarmEditor();
    await enterText('Farm name', 'Creekside');
    await act(() =>
      api.putRecords({ farm: [buildFarm({ defaultCostPerM3: 5, updatedAt: '2026-01-02T00:00:00.000Z' })] }),
    );
    await screen.findByText('$0.05/m³', { includeHiddenElements: true });
    await pressButton('Save farm');
    await expectServerFarm(api, { name: 'Creekside', defaultCostPerM3: 5 });
  });

  test('changes the currency after a confirmation', async () => {
    const { api } = await openFarmEditor({ pump: [buildPump()] });
    await saveCurrency('AUD');
    await pressButton('Change currency');
    await expectServerFarm(api, { currency: 'AUD' });
  });

  test('refuses a currency with another exponent when amounts exist', async () => {
    await openFarmEditor({ pump: [buildPump()] });
    await saveCurrency('JPY');
    expect(await screen.findByText(/^JPY has a different number of decimal places/)).toBeOnTheScreen();
  });

  test('accepts a currency with another exponent when no amounts exist', async () => {
    const { api } = await openFarmEditor({ pump: [buildPump({ costPerHour: null })] });
    await saveCurrency('JPY');
    await pressButton('Change currency');
    await expectServerFarm(api, { currency: 'JPY' });
  });

  test('keeps typed text when the user declines to discard it', async () => {
    await openFarmEditor();
    await enterText('Farm name', 'Creekside');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(await screen.findByLabelText('Farm name')).toHaveDisplayValue('Creekside');
  });
});
