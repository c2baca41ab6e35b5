import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, expect, test } from 'vitest';

import { createDirectoryStore } from '../../../services/api/src/media/directory-store';
import { createS3Store } from '../../../services/api/src/media/s3-store';
import { ServiceUnavailableError } from '../../../services/api/src/service-unavailable-error';

function generateName() {
  return `${randomBytes(16).toString('hex')}.jpg`;
}

function defineContractTests(createStore, createBrokenStore) {
  test('is available', async () => {
    await expect(createStore().checkAvailability()).resolves.toBeUndefined();
  });

  test('returns the bytes that another process stored', async () => {
    const [name, bytes] = [generateName(), randomBytes(2_000_000)];
    await createStore().putObject(name, bytes);
    expect(bytes.equals(await createStore().getObject(name))).toBe(true);
  });

  test('returns undefined for a missing object', async () => {
    expect(await createStore().getObject(generateName())).toBeUndefined();
  });

  test('deletes only the named object', async () => {
    const [store, names] = [createStore(), [generateName(), generateName()]];
    await Promise.all(names.map((name) => store.putObject(name, Buffer.from('photo'))));
    await store.deleteObject(names[0]);
    expect(await Promise.all(names.map((name) => store.getObject(name)))).toEqual([
      undefined,
      Buffer.from('photo'),
    ]);
  });

  test('deletes a missing object without an error', async () => {
    await expect(createStore().deleteObject(generateName())).resolves.toBeUndefined();
  });

  test.each(['putObject', 'getObject', 'deleteObject', 'checkAvailability'])(
    'reports a failure of %s as unavailable',
    async (method) => {
      const store = await createBrokenStore();
      await expect(store[method](generateName(), Buffer.from('photo'))).rejects.toThrow(
        ServiceUnavailableError,
      );
    },
  );
}

describe('the directory store', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'wayword-store-'));
  afterAll(() => rm(directory, { recursive: true }));

  defineContractTests(
    () => createDirectoryStore(join(directory, 'media')),
    async () => {
      await writeFile(join(directory, 'not-a-directory'), '');
      return createDirectoryStore(join(directory, 'not-a-directory'));
    },
  );
});

describe.runIf(process.env.TEST_S3_ENDPOINT)('the S3 store', () => {
  const settings = {
    endpoint: process.env.TEST_S3_ENDPOINT,
    bucket: process.env.TEST_S3_BUCKET,
    region: process.env.TEST_S3_REGION ?? 'us-east-1',
    accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID,
    secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY,
  };

  defineContractTests(
    () => createS3Store(settings),
    () => createS3Store({ ...settings, secretAccessKey: 'wrong' }),
  );
});
