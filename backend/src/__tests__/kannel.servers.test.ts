import fs from 'node:fs';
import { freePort } from '../../../scripts/postgres';
import { findProgram } from '../../../scripts/programs';
import { kannelGateway } from '../gateways/sms';
import { eventually, refusal, userAt } from '../testing/harness';
import { freshInstallation, launch, startServe } from '../testing/processes';

const PHONE = '+918123456789';
const FAKESMSC = findProgram(['fakesmsc'], ['/usr/lib/kannel/test']);

test('a code travels through a real Kannel to fakesmsc, and its outage is a clear error', async () => {
  const installation = await freshInstallation();
  const [admin, box, smsc, sendsms] = [
    await freePort(),
    await freePort(),
    await freePort(),
    await freePort(),
  ];
  const config = `${installation.folder}/kannel.conf`;
  fs.writeFileSync(
    config,
    `group = core\nadmin-port = ${admin}\nadmin-interface = 127.0.0.1\nadmin-password = test\nsmsbox-port = ${box}\nsmsbox-interface = 127.0.0.1\n
group = smsc\nsmsc = fake\nport = ${smsc}\nour-host = 127.0.0.1\nconnect-allow-ip = 127.0.0.1\n
group = smsbox\nbearerbox-host = 127.0.0.1\nsendsms-port = ${sendsms}\nsendsms-interface = 127.0.0.1\nglobal-sender = SAMPLE\n
group = sendsms-user\nusername = app\npassword = test\nmax-messages = 5\nconcatenation = true\n
group = sms-service\nkeyword = default\nmax-messages = 0\ntext = none\n`,
  );
  const SMS_URL = `http://127.0.0.1:${sendsms}/cgi-bin/sendsms?username=app&password=test`;
  const service = await startServe({ ...installation.env, SMS_URL });
  try {
    const { api } = userAt(service.url);
    const askForCode = () => api('POST /auth/otp', { body: { phone: '081234 56789' } });
    // More failures than the five codes of an hour: none of them may count.
    for (let n = 0; n < 6; n++)
      expect(await refusal(askForCode())).toMatchObject({ status: 503, code: 'SMS_UNAVAILABLE' });
    await eventually(() => service.output().includes('ECONNREFUSED'));

    launch(findProgram(['bearerbox']), [config]);
    await eventually(async () =>
      (await (await fetch(`http://127.0.0.1:${admin}/status.txt?password=test`)).text()).includes('running'),
    );
    const handset = launch(FAKESMSC, ['-H', '127.0.0.1', '-r', String(smsc), '-m', '0', '1 2 text none']);
    launch(findProgram(['smsbox']), [config]);
    await eventually(askForCode);
    const code = await eventually(
      () => /SAMPLE \+918123456789 text (\d{6}) is your/.exec(handset.output())?.[1],
    );
    expect(await api('POST /auth/verify', { body: { phone: PHONE, code } })).toMatchObject({
      agent_exists: false,
    });

    await kannelGateway(SMS_URL).send(PHONE, 'ಮನೆ');
    await eventually(() => expect(handset.output()).toContain('ucs-2 %0C%AE%0C%A8%0C%C6') ?? true);
  } finally {
    await installation.remove();
  }
}, 120_000);
