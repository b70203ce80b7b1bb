import {render, screen, userEvent} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DEFAULT_PATIENT} from '../../dev/demo/api/recordDefaults';
import {createTestServices} from '../../dev/testing/createTestServices';
import {setUpInMemoryFixture} from '../../dev/testing/inMemoryFixture';
import {Root} from '../Root';

// Jest runs this file twice: in the projects "ios" and "android".
const WAIT_OPTIONS = {timeout: 20_000};
const fixture = setUpInMemoryFixture();

async function signIn() {
  await userEvent.paste(await screen.findByLabelText('Email', {}, WAIT_OPTIONS), fixture.admin.email);
  await userEvent.paste(screen.getByLabelText('Password'), fixture.admin.password);
  await userEvent.press(screen.getByRole('button', {name: 'Sign in'}));
}

async function openPatientsTab() {
  await userEvent.press(await screen.findByRole('tab', {name: 'Patients'}, WAIT_OPTIONS));
}

describe(`on ${Platform.OS}`, () => {
  test('signs in, syncs, and shows the records offline after a restart', async () => {
    await fixture.admin.createRecord('patient', DEFAULT_PATIENT);
    const services = createTestServices({apiBaseUrl: fixture.server.url});
    render(<Root services={services} />);
    await signIn();
    await openPatientsTab();
    await screen.findByText(/Álvarez/, {}, WAIT_OPTIONS);

    screen.unmount();
    services.connectivity.setOnline(false);
    render(<Root services={services} />);
    await openPatientsTab();

    expect(await screen.findByText(/Álvarez/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  }, 120_000);

  test('offers Retry when the database cannot be opened', async () => {
    const services = createTestServices({apiBaseUrl: fixture.server.url});
    jest.spyOn(services.database, 'open').mockRejectedValueOnce(new Error('disk is full'));
    render(<Root services={services} />);

    await userEvent.press(await screen.findByRole('button', {name: 'Retry'}, WAIT_OPTIONS));

    expect(await screen.findByLabelText('Email', {}, WAIT_OPTIONS)).toBeOnTheScreen();
  });
});
