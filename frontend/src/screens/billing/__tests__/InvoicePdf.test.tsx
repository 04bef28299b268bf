import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { answerWith, renderInApp } from '../../../testing/render';
import InvoicePdf from '../InvoicePdf';

const PATIENT = { timeout: 20_000 };

test('the webview gets the page that draws the PDF, and each visit and download a fresh link', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const path = (serial) => `/api/v1/invoices/one/pdf?signature=${serial}`;
  const toServerUrl = (serial) => process.env.EXPO_PUBLIC_SERVER_URL + path(serial);
  let links = 0;
  answerWith({ 'GET /invoices/one': () => ({ pdf_url: `http://localhost${path(++links)}` }) });
  const visit = () => renderInApp(<InvoicePdf route={{ params: { id: 'one' } }} />);
  const framed = async () => (await screen.findByLabelText('Invoice PDF', {}, PATIENT)).props.source.uri;

  visit();
  expect(await framed()).toBe(`${toServerUrl(1)}&view=page`);
  fireEvent.press(screen.getByText('Download PDF'));
  await waitFor(() => expect(openURL.mock.calls).toEqual([[toServerUrl(2)]]), PATIENT);
  expect(await framed()).toBe(`${toServerUrl(1)}&view=page`);

  screen.unmount();
  visit();
  expect(await framed()).toBe(`${toServerUrl(3)}&view=page`);
});
