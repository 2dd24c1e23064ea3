import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { act } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { apiClient } from '../../src/api/client';
import { advanceTime } from '../support/renderApp';

// The presets resolve axios to its React Native build, which has no adapter for Node.
async function sendHttpRequest(apiUrl, config) {
  const url = apiClient.getUri({ ...config, baseURL: apiUrl });
  const options = { method: config.method, headers: config.headers.toJSON(), agent: false };
  const [message] = await once(request(url, options).end(config.data), 'response');
  const response = { status: message.statusCode, data: await text(message), config };
  if (config.validateStatus(response.status)) return response;
  throw new AxiosError(`${url} responded with ${response.data}`, undefined, config, null, response);
}

/**
 * Starts the real API in a child process and sends the app's requests to it. Resolves to the result
 * of `seedSamples`, with `waitUntilLoaded()` and `stop()`.
 */
export async function startSampleApi() {
  const child = fork(require.resolve('./serveSamples.mjs'), { execArgv: [] });
  const exit = once(child, 'exit');
  const [samples] = await Promise.race([once(child, 'message'), exit]);
  if (!child.connected) throw new Error(`serveSamples.mjs exited with code ${child.exitCode}`);

  const pendingResponses = [];
  apiClient.defaults.adapter = (config) => {
    const response = sendHttpRequest(samples.apiUrl, config);
    pendingResponses.push(response);
    return response;
  };

  return {
    ...samples,
    /** Waits for every request, and for those that their responses cause. Rejects if one fails. */
    async waitUntilLoaded() {
      while (pendingResponses.length > 0) {
        await act(() => Promise.all(pendingResponses.splice(0)));
        // One step applies the responses, and the next runs the effects that they caused.
        await advanceTime();
        await advanceTime();
      }
    },
    stop() {
      child.disconnect();
      return exit;
    },
  };
}
