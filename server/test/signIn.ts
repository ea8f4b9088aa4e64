import { anonymous, context, server } from './testServer';

export function postCodeRequest(identifier, remoteAddress = '127.0.0.1') {
  return server.inject({
    method: 'POST',
    url: '/auth/code',
    payload: { identifier },
    remoteAddress,
  });
}

export function postVerify(identifier, code) {
  return anonymous.post('/auth/verify', { identifier, code });
}

/** Reads the latest code that was sent on the channel of `identifier`. */
export function readLatestCode(identifier) {
  const sender = identifier.includes('@')
    ? context.emailSender
    : context.smsSender;
  return sender.messages.at(-1).text.match(/\d{6}/)[0];
}

export async function requestCode(identifier) {
  await postCodeRequest(identifier);
  return readLatestCode(identifier);
}

export async function signInWithCode(identifier) {
  return (await postVerify(identifier, await requestCode(identifier))).json();
}

export function buildWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}
