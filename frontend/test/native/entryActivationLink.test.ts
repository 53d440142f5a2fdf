import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import { DEV_PASSWORD } from '../../../dev/testLogins';
import { fillField, pressButton } from '../support/actions';
import {
  createProductionPhone,
  launchApp,
  launchSignedInApp,
  mountRootComponent,
  openLink,
} from '../support/productionPhone';

const ACTIVATION_URL =
  'shiftlark://activate?businessCode=HARBOUR&username=1002&activationCode=K7MQ-2XWD';
const EXPECTED_FIELD_VALUES = ['HARBOUR', '1002', 'K7MQ-2XWD'];

function listFieldValues() {
  return ['Business code', 'E-mail or employee number', 'Activation code'].map(
    (label) => screen.getByLabelText(label).props.value,
  );
}

async function submitPassword() {
  await fillField('New password', DEV_PASSWORD);
  await pressButton('Save and sign in');
}

describe('an activation link that launches a signed-out app', () => {
  beforeEach(async () =>
    launchApp({ ...(await createProductionPhone()), launchUrl: ACTIVATION_URL }),
  );

  it('fills in the three fields', () => {
    expect(listFieldValues()).toEqual(EXPECTED_FIELD_VALUES);
  });

  it('does not open again after the activation', async () => {
    await submitPassword();

    expect(screen.getByText('Hi, Tom')).toBeOnTheScreen();
  });
});

describe('an activation link in a signed-in app', () => {
  it('fills in the three fields', async () => {
    const phone = await launchSignedInApp();

    await openLink(phone, ACTIVATION_URL);

    expect(listFieldValues()).toEqual(EXPECTED_FIELD_VALUES);
  });

  it('opens from a new activity, which gets no url event', async () => {
    const phone = await launchSignedInApp();
    screen.unmount();
    phone.launchUrl = ACTIVATION_URL;

    await mountRootComponent(phone);

    expect(listFieldValues()).toEqual(EXPECTED_FIELD_VALUES);
  });

  it.each([
    ['1002', 'Hi, Tom'],
    ['1001', 'Hi, Priya'],
  ])('replaces the session with one for employee %s', async (username, expectedGreeting) => {
    const phone = await launchSignedInApp();
    const [previousToken] = phone.server.profilesByToken.keys();
    await openLink(phone, ACTIVATION_URL.replace('1002', username));

    await submitPassword();

    expect(screen.getByText(expectedGreeting)).toBeOnTheScreen();
    expect(phone.server.profilesByToken.has(previousToken)).toBe(false);
  });

  it('keeps the session when its code is rejected', async () => {
    const phone = await launchSignedInApp();
    phone.server.setHandler('POST /auth/activate', () =>
      buildErrorResponse(401, 'invalid_credentials'),
    );
    await openLink(phone, ACTIVATION_URL);
    await submitPassword();

    await pressButton('Cancel');

    expect(screen.getByText('Hi, Priya')).toBeOnTheScreen();
  });
});
