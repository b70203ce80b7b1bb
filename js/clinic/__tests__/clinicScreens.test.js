import {fireEvent, screen} from '@testing-library/react-native';
import {createTestAccount, createTestLabLink, TEST_MEMBER_ID} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {pressElement} from '../../../dev/testing/userActions';
import {ClinicDetailsScreen} from '../ClinicDetailsScreen';
import {LabsScreen} from '../labs/LabsScreen';
import {LinkLabScreen} from '../labs/LinkLabScreen';
import {InviteMemberScreen} from '../members/InviteMemberScreen';
import {MembersScreen} from '../members/MembersScreen';
import {AwaitingApprovalScreen} from '../onboarding/AwaitingApprovalScreen';
import {ChooseClinicScreen} from '../onboarding/ChooseClinicScreen';
import {CreateClinicScreen} from '../onboarding/CreateClinicScreen';
import {JoinClinicScreen} from '../onboarding/JoinClinicScreen';
import {MembershipEndedScreen} from '../onboarding/MembershipEndedScreen';
import {getDeviceTimeZone} from '../timeZones';

const SESSION_WITHOUT_CLINIC = {account: {...createTestAccount(), membership: null}};

describe('onboarding', () => {
  const getMembership = (view) => view.runtime.store.getState().session.account.membership;

  test('lets a user without a clinic delete their account', async () => {
    const view = await renderScreen(ChooseClinicScreen, {session: SESSION_WITHOUT_CLINIC});

    await pressElement(view, 'button', 'More actions');
    await pressElement(view, 'menuitem', 'Delete account');

    expect(view.getLastNavigation().name).toBe('DeleteAccount');
  });

  test('activates a pending membership when the server reports its approval', async () => {
    const session = {account: createTestAccount({state: 'pending'})};

    const view = await renderScreen(AwaitingApprovalScreen, {
      session,
      api: {'GET /me': () => [200, createTestAccount()]},
    });

    expect(getMembership(view).state).toBe('active');
  });

  test('tells the user when their request was declined', async () => {
    const session = {account: createTestAccount({state: 'pending'})};

    await renderScreen(AwaitingApprovalScreen, {
      session,
      api: {'GET /me': () => [200, SESSION_WITHOUT_CLINIC.account]},
    });

    expect(screen.getByText('Your request to join Northgate O&P was declined.')).toBeOnTheScreen();
  });

  test('clears an ended membership so that the user can join another clinic', async () => {
    const session = {account: createTestAccount({state: 'removed'})};
    const view = await renderScreen(MembershipEndedScreen, {
      session,
      api: {'DELETE /membership': () => [200, SESSION_WITHOUT_CLINIC.account]},
    });

    await pressElement(view, 'button', 'Join or create a clinic');

    expect(getMembership(view)).toBeNull();
  });

  test('normalizes the invite code before asking to join', async () => {
    const requestMembership = jest.fn(() => [200, createTestAccount({state: 'pending'})]);
    const view = await renderScreen(JoinClinicScreen, {
      session: SESSION_WITHOUT_CLINIC,
      api: {'POST /membership': requestMembership},
    });

    fireEvent.changeText(screen.getByLabelText('Invite code'), ' k7m-2qd ');
    await pressElement(view, 'button', 'Ask to join');

    expect(requestMembership.mock.calls[0][0]).toEqual({inviteCode: 'K7M2QD'});
  });

  test('creates a lab in the device’s time zone', async () => {
    const createClinic = jest.fn(() => [201, createTestAccount({role: 'admin', clinicKind: 'lab'})]);
    const view = await renderScreen(CreateClinicScreen, {
      session: SESSION_WITHOUT_CLINIC,
      api: {'POST /clinics': createClinic},
    });

    await pressElement(view, 'radio', /Fabrication lab/);
    fireEvent.changeText(screen.getByLabelText('Clinic name'), 'Harbor Fabrication');
    await pressElement(view, 'button', 'Create clinic');

    expect(createClinic.mock.calls[0][0]).toEqual({
      kind: 'lab',
      name: 'Harbor Fabrication',
      address: '',
      phone: '',
      timeZone: getDeviceTimeZone(),
    });
  });
});

describe('MembersScreen', () => {
  const members = [
    {id: TEST_MEMBER_ID, displayName: 'Dana Whitfield', email: 'dana@example.com', role: 'admin', state: 'active'},
    {id: 'pending', displayName: 'Priya Raman', email: 'priya@example.com', role: null, state: 'pending'},
    {
      id: 'active',
      displayName: 'Sam Porter',
      email: 'sam@example.com',
      role: 'clinician',
      state: 'active',
      lastSyncAt: '2027-01-08T12:00:00.000Z',
    },
  ];

  function renderMembers(api) {
    return renderScreen(MembersScreen, {role: 'admin', api: {'GET /members': () => [200, {members}], ...api}});
  }

  test('approves a pending member with the chosen role', async () => {
    const approveMember = jest.fn(() => [204]);
    const view = await renderMembers({'POST /members/pending/approve': approveMember});

    await pressElement(view, 'button', /Priya Raman/);
    await pressElement(view, 'radio', /Admin/);
    await pressElement(view, 'button', 'Approve');

    expect(approveMember.mock.calls[0][0]).toEqual({role: 'admin'});
  });

  test('shows the last sync time before removing a member', async () => {
    const view = await renderMembers();

    await pressElement(view, 'button', /Sam Porter/);
    await pressElement(view, 'button', 'Remove from clinic');

    expect(screen.getByText(/Last synced Jan 8/)).toBeVisible();
  });

  test('explains that the last admin cannot change role', async () => {
    const view = await renderMembers({[`PATCH /members/${TEST_MEMBER_ID}`]: () => [409, {code: 'last_admin'}]});

    await pressElement(view, 'button', /Dana Whitfield/);
    await pressElement(view, 'radio', /Clinician/);
    await pressElement(view, 'button', 'Change role');

    expect(screen.getByRole('alert')).toHaveTextContent(/Make another member an admin first/);
  });
});

test('InviteMemberScreen shares the code that replaced the previous one', async () => {
  const api = {
    'GET /clinic': () => [200, {inviteCode: 'K7M2QD'}],
    'POST /clinic/invite-code': () => [200, {inviteCode: 'X9P4RT'}],
  };
  const view = await renderScreen(InviteMemberScreen, {role: 'admin', api});
  const shareText = jest.spyOn(view.services.sharer, 'shareText');

  await pressElement(view, 'button', 'Replace code');
  await pressElement(view, 'button', 'Replace code');
  await pressElement(view, 'button', 'Share');

  expect(shareText).toHaveBeenCalledWith(expect.stringContaining('X9P4RT'));
});

describe('labs', () => {
  test('explains an unknown lab code', async () => {
    const view = await renderScreen(LinkLabScreen, {api: {'POST /lab-links': () => [422, {code: 'invalid_code'}]}});

    fireEvent.changeText(screen.getByLabelText('Lab code'), 'NOPE1234');
    await pressElement(view, 'button', 'Link lab');

    expect(screen.getByRole('alert')).toHaveTextContent(/No lab has that code/);
  });

  test('omits unlinked labs', async () => {
    await renderScreen(LabsScreen, {records: [createTestLabLink({unlinkedAt: '2027-01-08T12:00:00.000Z'})]});

    expect(screen.getByText('No labs yet')).toBeVisible();
  });

  test('offers no Unlink to a clinician', async () => {
    const labLink = createTestLabLink({labPhone: '206-555-0188'});
    const view = await renderScreen(LabsScreen, {records: [labLink]});

    await pressElement(view, 'button', labLink.labName);

    expect(screen.queryByRole('menuitem', {name: 'Unlink lab'})).toBeNull();
  });
});

test('ClinicDetailsScreen is read-only for a clinician', async () => {
  await renderScreen(ClinicDetailsScreen);

  expect(screen.getByText('Los Angeles')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Save details'})).toBeNull();
});
