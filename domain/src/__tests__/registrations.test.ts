import { firstNameOf } from '../registrations';

test.each([
  ['Meera Rao', 'Meera'],
  ['Dr. K. S. Ramesh Rao', 'Ramesh'],
  ['Smt BV Lakshmi', 'Lakshmi'],
  ['Om Prakash', 'Om'],
  ['ರಮೇಶ್ ರಾವ್', 'ರಮೇಶ್'],
  ['K S', 'K S'],
])('%s goes by %s', (fullName, firstName) => expect(firstNameOf(fullName)).toBe(firstName));
