import { firstNameOf, validityLabel } from '../rules/registrations';

test.each([
  ['Meera Rao', 'Meera'],
  ['Dr. K. S. Ramesh Rao', 'Ramesh'],
  ['Smt BV Lakshmi', 'Lakshmi'],
  ['Om Prakash', 'Om'],
  ['ರಮೇಶ್ ರಾವ್', 'ರಮೇಶ್'],
  ['K S', 'K S'],
  ['Mr & Mrs Rao', 'Rao'],
  ['Mr. and Mrs. Rao', 'Rao'],
  ['Dr.K.Ramesh Babu', 'Ramesh'],
  ['Ramesh.K', 'Ramesh'],
  ['Md. Irfan', 'Irfan'],
  ['ಎಸ್. ರಮೇಶ್', 'ರಮೇಶ್'],
  ['[number hidden] Ravi, Hebbal', 'Ravi'],
])('%s goes by %s', (fullName, firstName) => expect(firstNameOf(fullName)).toBe(firstName));

test.each([
  ['2027-04-05T18:29:00Z', '1 day left · Valid until 6 Apr 2027'],
  ['2027-04-05T18:30:00Z', 'Last day · Valid until 6 Apr 2027'],
  ['2027-04-06T18:30:00Z', 'Ended on 6 Apr 2027'],
])('at %s a registration reads "%s"', (now, words) =>
  expect(validityLabel('2027-04-06', Date.parse(now))).toBe(words),
);
