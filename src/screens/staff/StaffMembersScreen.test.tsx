import { screen } from '@testing-library/react-native';

import { ControllableServer } from '../../../test/ControllableServer';
import { buildUser } from '../../../test/factories';
import { fillField, pressButton, pressControl } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';

function renderStaffMembers() {
  const server = new ControllableServer();
  const members = server.users.filter(({ role }) => role !== 'student');
  server.stubResponse('GET /staff/members', { members });
  server.stubRoute('POST /staff/members', ({ body }) => {
    members.push(buildUser('staff', { id: 'created', ...body }));
    return { status: 201, body };
  });
  server.stubRoute('PATCH /staff/members/{id}', ({ path, body }) => {
    const member = members.find(({ id }) => path.endsWith(id));
    return { status: 200, body: Object.assign(member, body) };
  });
  return renderApp({ server, route: 'StaffMembers', role: 'manager' });
}

async function changeRole(memberName: RegExp, roleLabel: string) {
  await pressButton(memberName);
  await pressControl('radio', roleLabel);
  await pressButton('Save role');
}

it('adds a person as kitchen staff by default', async () => {
  await renderStaffMembers();

  await pressButton('Add a person');
  await fillField('First name', 'Ana');
  await fillField('Last name', 'Ortiz');
  await fillField('Email', 'ana@mail.example');
  await pressButton('Add to the team');

  expect(screen.getByRole('button', { name: /Ana Ortiz/ })).toHaveTextContent(/Kitchen staff/);
});

it('changes a role', async () => {
  await renderStaffMembers();

  await changeRole(/Sam Rivera/, 'Manager');

  expect(screen.getByRole('button', { name: /Sam Rivera/ })).toHaveTextContent(/Manager/);
});

it('closes when managers give up their own role', async () => {
  await renderStaffMembers();
  await changeRole(/Sam Rivera/, 'Manager');

  await changeRole(/Dana Brooks/, 'Kitchen staff');

  expect(screen.queryByText('Add a person', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('says why the only manager cannot be changed', async () => {
  await renderStaffMembers();

  await pressButton(/Dana Brooks/);

  expect(screen.getByText(/You are the only manager/)).toBeOnTheScreen();
});

it('removes a member after confirmation', async () => {
  const { server } = await renderStaffMembers();
  server.stubResponse('DELETE /staff/members/{id}');

  await pressButton(/Sam Rivera/);
  await pressButton('Remove from the team');
  await pressButton('Remove');

  expect(server.listRequests(`DELETE /staff/members/${buildUser('staff').id}`)).toHaveLength(1);
});

it('shows why the server rejected a removal', async () => {
  const { server } = await renderStaffMembers();
  server.stubError('DELETE /staff/members/{id}', 409, { code: 'last_manager' });

  await pressButton(/Sam Rivera/);
  await pressButton('Remove from the team');
  await pressButton('Remove');

  expect(screen.getByText(/The cafeteria needs a manager/)).toBeOnTheScreen();
});
