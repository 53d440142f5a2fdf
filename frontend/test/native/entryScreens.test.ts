import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, selectAccountMenuItem } from '../support/actions';
import { PAY_PERIOD } from '../support/payPhone';
import { buildPaySlip } from '../support/paySlips';
import {
  createProductionPhone,
  launchAndSignIn,
  launchApp,
  launchSignedInApp,
  relaunchApp,
  setAppState,
} from '../support/productionPhone';
import { buildTeamMember } from '../support/teamMembers';

describe('the privacy policy', () => {
  it('opens from the sign-in screen', async () => {
    const phone = await createProductionPhone();
    await launchApp(phone);

    await pressButton('Privacy policy');

    expect(phone.linking.openURL).toHaveBeenCalledWith('http://127.0.0.1/privacy');
  });

  it('opens from Settings', async () => {
    const phone = await launchSignedInApp();
    await selectAccountMenuItem('Settings');

    await pressButton('Privacy policy');

    expect(phone.linking.openURL).toHaveBeenCalledWith('http://127.0.0.1/privacy');
  });

  it('shows its address on a phone with no browser', async () => {
    const phone = await createProductionPhone();
    await launchApp(phone);
    phone.linking.openURL.mockRejectedValue(new Error('No activity handles url'));

    await pressButton('Privacy policy');

    expect(screen.getByText(/Read it at http:\/\/127.0.0.1\/privacy/)).toBeOnTheScreen();
  });
});

describe("a pay slip's Share button", () => {
  it('opens the share sheet with the PDF, on a phone that has a mail account', async () => {
    const { server, sharing } = await launchSignedInApp();
    server.setItems('/payslips', [buildPaySlip()]);
    await openTab('Pay');
    await pressButton(PAY_PERIOD);

    await pressButton('Share');

    expect(sharing.sharedFiles).toEqual([
      {
        uri: 'file:///cache/Print/Pay-slip-Priya-Nair-2027-02-28.pdf',
        contents: expect.stringContaining('$1,696.00'),
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
      },
    ]);
  });
});

describe('the offline banner', () => {
  it('clears on returning to an app that got no event for the reconnection', async () => {
    const phone = await launchSignedInApp();
    phone.netInfo.isConnected = false;
    await relaunchApp(phone);
    await setAppState(phone, 'background');
    phone.netInfo.isConnected = true;
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();

    await setAppState(phone, 'active');

    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});

describe('the team map', () => {
  async function openTeamMap() {
    const phone = await createProductionPhone({ role: 'manager' });
    phone.server.setItems('/team/today', [
      buildTeamMember('Jun', 'Lee'),
      buildTeamMember('Tom', 'Okafor'),
    ]);
    await launchAndSignIn(phone);
    await pressButton('Team today');
    return phone;
  }

  it('draws only the pins that match the last of several filters', async () => {
    const phone = await openTeamMap();

    for (const filter of ['tom', '', 'jun']) await fillField('Filter by employee', filter);

    expect(phone.maps.listDrawnPins()).toEqual(['Clocked on: Jun Lee']);
  });

  it('does not draw a pin that was removed while another screen covered it', async () => {
    const phone = await openTeamMap();
    phone.server.setItems('/team/today', [buildTeamMember('Jun', 'Lee')]);
    jest.setSystemTime(Date.now() + 60_000);
    phone.maps.isDetached = true;
    await pressButton(/Tom Okafor/);

    phone.maps.isDetached = false;
    await pressButton('Back');

    expect(phone.maps.listDrawnPins()).toEqual(['Clocked on: Jun Lee']);
  });
});

describe('the accessibility tree', () => {
  async function openReminderDialog() {
    await launchSignedInApp();
    await selectAccountMenuItem('Settings');
    await pressButton(/Reminders/);
    await pressButton(/before it starts/);
  }

  it('excludes the screen behind a dialog', async () => {
    await openReminderDialog();

    expect(screen.queryByText('Long break')).toBeNull();
  });

  it('includes the screen again when its dialog closes', async () => {
    await openReminderDialog();

    await pressButton('Cancel');

    expect(screen.getByText('Long break')).toBeOnTheScreen();
  });

  it('excludes the screen behind the account menu', async () => {
    await launchSignedInApp();

    await pressButton('Account menu');

    expect(screen.queryByText('Hi, Priya')).toBeNull();
  });
});
