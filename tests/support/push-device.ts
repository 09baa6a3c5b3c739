import { startHttpServer } from '@tafaddal/dev/http-server';
import { createDecipheriv, createECDH, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

/** A subscriber's keys and its loopback push endpoint. It decrypts by RFC 8291, without the sender's library. */
export async function startPushDevice() {
  const keyPair = createECDH('prime256v1');
  const [publicKey, authSecret] = [keyPair.generateKeys(), randomBytes(16)];

  function decryptBody(body: Buffer) {
    const [salt, senderKey, record] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)];
    const keyInfo = Buffer.concat([Buffer.from('WebPush: info\0'), publicKey, senderKey]);
    const secret = Buffer.from(hkdfSync('sha256', keyPair.computeSecret(senderKey), authSecret, keyInfo, 32));
    const deriveBytes = (name: string, length: number) =>
      Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${name}\0`, length));
    const decipher = createDecipheriv('aes-128-gcm', deriveBytes('aes128gcm', 16), deriveBytes('nonce', 12));
    decipher.setAuthTag(record.subarray(-16));
    const plaintext = Buffer.concat([decipher.update(record.subarray(0, -16)), decipher.final()]);
    return plaintext.subarray(0, plaintext.lastIndexOf(2)).toString();
  }

  const server = await startHttpServer(async (request, response) => {
    device.requests.push({ headers: request.headers, text: decryptBody(await buffer(request)) });
    response.writeHead(device.status, { location: '/redirected' }).end();
  });
  const device = {
    ...server,
    /** The status of the next responses. */
    status: 201,
    requests: [] as { headers: object; text: string }[],
    subscription: {
      endpoint: `${server.url}/${randomUUID()}`,
      keys: { p256dh: publicKey.toString('base64url'), auth: authSecret.toString('base64url') },
    },
  };
  return device;
}
