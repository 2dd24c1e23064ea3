import { fireEvent, screen } from '@testing-library/react-native';
import { useMutation } from '@tanstack/react-query';
import { useUploadPhoto } from '../../src/api/photos';
import { useApiMutation } from '../../src/api/useApiMutation';
import { SubmitBar } from '../../src/components/form/SubmitBar';
import { Button } from '../../src/components/ui/Button';
import { nativePlatform } from '../../src/platform/nativePlatform';
import { HttpError } from '../fakeApi/HttpError';
import { installFakeApi } from '../fakeApi/installFakeApi';
import { advanceTime, renderApp } from '../support/renderApp';

let api;

beforeEach(() => {
  api = installFakeApi();
});

function ReportButtons() {
  const { mutate } = useApiMutation({
    buildRequest: (reason) => ({ method: 'POST', url: '/reports', data: { reason } }),
  });
  return ['Spam', 'Fraud'].map((reason) => (
    <Button key={reason} label={reason} onPress={() => mutate(reason)} />
  ));
}

test.each([
  ['a double tap sends one request', ['Spam', 'Spam'], 1],
  ['different writes that overlap are both sent', ['Spam', 'Fraud'], 2],
])('%s', async (_name, reasons, expectedCount) => {
  await renderApp({ api, user: api.createUser(), element: <ReportButtons /> });

  for (const reason of reasons) fireEvent.press(screen.getByRole('button', { name: reason }));
  await advanceTime();

  expect(api.getRequests('POST /reports')).toHaveLength(expectedCount);
});

describe('the idempotency key', () => {
  async function sendReports(reasons) {
    await renderApp({ api, user: api.createUser(), element: <ReportButtons /> });
    for (const reason of reasons) {
      fireEvent.press(screen.getByRole('button', { name: reason }));
      await advanceTime(16_000);
    }
    return api.getRequests('POST /reports').map(({ headers }) => headers['Idempotency-Key']);
  }

  test.each([
    ['a timeout', 'timeout'],
    ['a 502', new HttpError(502)],
    ['a 429', new HttpError(429)],
    ['a request that is still in progress', new HttpError(409, { code: 'request_in_progress' })],
  ])('is reused after %s', async (_name, fault) => {
    api.failNextRequest('POST /reports', fault);

    const [firstKey, secondKey] = await sendReports(['Spam', 'Spam']);

    expect(firstKey).toHaveLength(36);
    expect(secondKey).toBe(firstKey);
  });

  test('is new after a success', async () => {
    const [firstKey, secondKey] = await sendReports(['Spam', 'Spam']);

    expect(secondKey).not.toBe(firstKey);
  });

  test.each([
    ['a declined payment', new HttpError(402)],
    ['an interrupted request', new HttpError(409, { code: 'request_interrupted' })],
  ])('is new after %s', async (_name, fault) => {
    api.failNextRequest('POST /reports', fault);

    const [firstKey, secondKey] = await sendReports(['Spam', 'Spam']);

    expect(secondKey).not.toBe(firstKey);
  });

  test('is new when the request changes after a timeout', async () => {
    api.failNextRequest('POST /reports', 'timeout');

    const [firstKey, secondKey] = await sendReports(['Spam', 'Fraud']);

    expect(secondKey).not.toBe(firstKey);
  });
});

describe('the key of a write that timed out', () => {
  function WriteButton({ label, method, url, invalidates }) {
    const { mutate } = useApiMutation({ buildRequest: () => ({ method, url }), invalidates });
    return <Button label={label} onPress={() => mutate()} />;
  }

  /** Blocks a member twice, with a press on `otherLabel` in between. Resolves to both keys. */
  async function sendBlocksAround(otherLabel) {
    const url = `/users/${api.createUser().id}/block`;
    const element = (
      <>
        <WriteButton label="Block" method="POST" url={url} invalidates={['blocks']} />
        <WriteButton label="Unblock" method="DELETE" url={url} invalidates={['blocks']} />
        <ReportButtons />
      </>
    );
    await renderApp({ api, user: api.createUser(), element });
    api.setRoute(`DELETE ${url}`, () => ({}));
    api.failNextRequest(`POST ${url}`, 'timeout');
    for (const name of ['Block', otherLabel, 'Block']) {
      fireEvent.press(screen.getByRole('button', { name }));
      await advanceTime(16_000);
    }
    return api.getRequests(`POST ${url}`).map(({ headers }) => headers['Idempotency-Key']);
  }

  test('is dropped after a write that may have undone it', async () => {
    const [firstKey, secondKey] = await sendBlocksAround('Unblock');

    expect(secondKey).toHaveLength(36);
    expect(secondKey).not.toBe(firstKey);
  });

  test('is kept after a write to other resources', async () => {
    const [firstKey, secondKey] = await sendBlocksAround('Spam');

    expect(secondKey).toHaveLength(36);
    expect(secondKey).toBe(firstKey);
  });
});

describe('a photo upload', () => {
  function UploadButton() {
    const upload = useMutation({ mutationFn: useUploadPhoto() });
    return (
      <SubmitBar
        label="Upload"
        error={upload.error}
        onPress={() => upload.mutate({ asset: { uri: 'file:///photo.jpg' }, purpose: 'profile' })}
      />
    );
  }

  async function startUpload(uploadFile) {
    await renderApp({
      api,
      user: api.createUser(),
      element: <UploadButton />,
      platform: { uploadFile },
    });
    fireEvent.press(screen.getByRole('button', { name: 'Upload' }));
  }

  test('shows the message of a refusal', async () => {
    await startUpload(async () => ({ status: 413, body: '{"message":"That photo is too big."}' }));

    expect(await screen.findByText('That photo is too big.')).toBeOnTheScreen();
  });

  test('of a file that the system has purged is not taken for a network error', async () => {
    await startUpload(nativePlatform.uploadFile);

    expect(await screen.findByText('This photo is no longer on your phone.')).toBeOnTheScreen();
  });

  test('times out 30 seconds after its last progress', async () => {
    await startUpload(({ signal, onProgress }) => {
      setTimeout(() => onProgress(0.5), 20_000);
      return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      );
    });

    await advanceTime(49_000);
    expect(screen.queryByText('Try again')).toBeNull();
    await advanceTime(2000);
    expect(screen.getByText('Try again')).toBeOnTheScreen();
  });
});
