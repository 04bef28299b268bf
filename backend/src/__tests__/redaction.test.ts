import { redactor } from '../services/accounts/redaction';

const redactorFor = (name, ...codes) => redactor({ phrases: [name], codes });

test.each([
  ['Ram K. Rao', 'ram k rao rang; RAO again', '[removed] rang; RAO again'],
  ['Ram K. Rao', 'Ramp at K block, programme at 5', 'Ramp at K block, programme at 5'],
  ['ಲಕ್ಷ್ಮೀ', 'ನಾನು ಲಕ್ಷ್ಮೀ.', 'ನಾನು [removed].'],
  ['A (*) [b]+', 'From a (*) [b]+ today', 'From [removed] today'],
  ['...', 'Nothing to take out', 'Nothing to take out'],
])('the name %s leaves "%s" as "%s"', (name, text, left) => {
  expect(redactorFor(name)(text)).toBe(left);
});

test('a number is found however it is spaced', () => {
  expect(redactorFor('Sample', '9845012345')('+91 98450-12345, not 9845012346')).toBe(
    '+91 [removed], not 9845012346',
  );
});
