import { once } from 'node:events';
import { createServer } from 'node:net';

// SMPP 3.4, as much of it as Kannel needs from an operator.
const [SUBMIT_SM, DELIVER_SM, UNBIND, BIND_TRANSCEIVER, ENQUIRE_LINK] = [0x4, 0x5, 0x6, 0x9, 0x15];
const RESPONSE = 0x80000000;
const HEADER = 16;
const [IS_RECEIPT, HAS_UDH] = [0x04, 0x40];
const UCS2 = 8;

const cString = (text) => Buffer.from(`${text}\0`);

function pdu(command, status, sequence, body = Buffer.alloc(0)) {
  const header = Buffer.alloc(HEADER);
  [HEADER + body.length, command, status, sequence].forEach((word, n) => header.writeUInt32BE(word, 4 * n));
  return Buffer.concat([header, body]);
}

function readSubmit(body) {
  let at = 0;
  const bytes = (count) => body.subarray(at, (at += count));
  const string = () =>
    bytes(body.indexOf(0, at) + 1 - at)
      .toString('latin1')
      .slice(0, -1);
  const [, [source_ton], from, , to, [esm_class], , validity] = [
    string(),
    bytes(2),
    string(),
    bytes(2),
    string(),
    bytes(3),
    string(),
    string(),
  ];
  const [registered_delivery, , coding, , length] = bytes(5);
  const message = bytes(length);
  const words = Buffer.from(esm_class & HAS_UDH ? message.subarray(message[0] + 1) : message);
  const tlvs = {};
  while (at < body.length) tlvs[`0x${bytes(2).toString('hex')}`] = bytes(bytes(2).readUInt16BE()).toString();
  const text = coding === UCS2 ? words.swap16().toString('utf16le') : words.toString('latin1');
  const expires_at = validity.replace(/^(..)(..)(..)(..)(..)(..)000\+$/, '20$1-$2-$3T$4:$5:$6Z');
  return { from, source_ton, to, text, coding, expires_at, wants_receipt: registered_delivery === 1, tlvs };
}

function receipt({ id, from, to, text }, stat, err) {
  const dates = 'submit date:2701091100 done date:2701091100';
  const words = Buffer.from(
    `id:${id} sub:001 dlvrd:001 ${dates} stat:${stat} err:${err} text:${text.slice(0, 20)}`,
  );
  return Buffer.concat([
    Buffer.from([0, 1, 1]),
    cString(to),
    Buffer.from([5, 0]),
    cString(from),
    Buffer.from([IS_RECEIPT, 0, 0, 0, 0, 0, 0, 0, 0, words.length]),
    words,
  ]);
}

/** An operator on loopback. `statusFor` gives the command status for each text: 0 takes it. */
export async function startSmppServer(statusFor) {
  const submitted = [];
  let link;
  let sequence = 0;

  function answer(command, body) {
    if (command === BIND_TRANSCEIVER) return [0, cString('sample')];
    if (command !== SUBMIT_SM) return [0];
    const text = { id: `m${submitted.length}`, ...readSubmit(body) };
    submitted.push(text);
    return [statusFor(text), cString(text.id)];
  }

  const server = createServer((socket) => {
    let unread = Buffer.alloc(0);
    link = socket.on('error', () => undefined);
    socket.on('data', (chunk) => {
      unread = Buffer.concat([unread, chunk]);
      while (unread.length >= HEADER && unread.length >= unread.readUInt32BE()) {
        const [length, command, , number] = [0, 4, 8, 12].map((at) => unread.readUInt32BE(at));
        if ([SUBMIT_SM, UNBIND, BIND_TRANSCEIVER, ENQUIRE_LINK].includes(command)) {
          const [status, body] = answer(command, unread.subarray(HEADER, length));
          socket.write(pdu(RESPONSE + command, status, number, body));
        }
        unread = unread.subarray(length);
      }
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    port: server.address().port,
    submitted,
    report: (text, stat, err = '000') => link.write(pdu(DELIVER_SM, 0, ++sequence, receipt(text, stat, err))),
    close: () => (link?.destroy(), server.close()),
  };
}
