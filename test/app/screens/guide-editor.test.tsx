import { screen } from 'expo-router/testing-library';

import { createMemoryServer } from '../../support/memory-server/memory-server';
import { pressButton, pressText } from '../../support/native/interactions';
import { advanceTime, renderApp } from '../../support/native/render-app';
import { buildSection, createGuide } from '../../support/posts';

const AUTOSAVE_TIME_MS = 1500;

async function pressRemoveSection({ hasPhoto }: { hasPhoto: boolean }) {
  const server = createMemoryServer();
  const user = await server.createUser();
  const body = new FormData();
  body.append('file', new Blob(['JPEG']));
  const photoIds = hasPhoto ? [(await user.call('uploadPhoto', { body })).id] : [];
  const sections = [buildSection({ heading: 'Alfama', photoIds })];
  const guide = await createGuide(user, { status: 'draft', sections });
  await renderApp(`/guides/${guide.id}/edit`, { server, user });
  await pressButton('Remove section');

  return async function listSavedSections() {
    await advanceTime(AUTOSAVE_TIME_MS);
    return (await user.call('getPost', { params: guide })).sections;
  };
}

test('Undo restores a section after its removal was saved', async () => {
  const listSavedSections = await pressRemoveSection({ hasPhoto: false });
  expect(await listSavedSections()).toEqual([]);

  await pressText('Undo');

  expect(await listSavedSections()).toMatchObject([{ heading: 'Alfama' }]);
});

test('a section with photos, which the server deletes for good, is removed only on confirmation', async () => {
  const listSavedSections = await pressRemoveSection({ hasPhoto: true });
  expect(await listSavedSections()).toHaveLength(1);

  await pressButton('Delete section');

  expect(await listSavedSections()).toEqual([]);
  expect(screen.queryByText('Undo')).toBeNull();
});
