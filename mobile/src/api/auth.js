import { useMutation } from '@tanstack/react-query';
import * as Device from 'expo-device';
import { endSession, startSession } from '../session/sessionStore';
import { sendRequest } from './client';

/** Variables: `{ email }` or `{ phone }`. Resolves to `{ resendAfterSeconds }`. */
export function useSendSignInCode() {
  return useMutation({
    mutationFn: (destination) =>
      sendRequest({ method: 'POST', url: '/auth/code', data: destination }),
  });
}

/** Variables: `{ email | phone, code }`. Starts the session on success. */
export function useSignIn() {
  return useMutation({
    async mutationFn(credentials) {
      const data = { ...credentials, deviceName: Device.modelName ?? Device.osName ?? undefined };
      await startSession(await sendRequest({ method: 'POST', url: '/auth/session', data }));
    },
  });
}

/** Signs out on this device at once, also offline, and asks the server to revoke the token. */
export async function signOut() {
  const revocation = sendRequest({ method: 'DELETE', url: '/auth/session' });
  await Promise.allSettled([revocation, endSession()]);
}
