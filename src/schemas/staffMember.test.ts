import { buildStaffMemberSchema } from './staffMember';
import { buildUser } from '../../test/factories';

const schema = buildStaffMemberSchema([buildUser('manager')]);
const values = { firstName: 'Ana', lastName: 'Ortiz', email: 'ana@mail.example', role: 'staff' };

it('accepts an address on any domain', () => {
  expect(schema.parse(values)).toEqual(values);
});

it.each([
  [{ email: ' Manager@Caterer.example ' }, 'This person is already on the team'],
  [{ email: 'ana' }, 'Enter a valid email address'],
  [{ lastName: '' }, 'Enter their last name'],
])('rejects %j', (changes, message) => {
  expect(schema.safeParse({ ...values, ...changes }).error?.issues).toMatchObject([{ message }]);
});
