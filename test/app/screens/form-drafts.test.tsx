import { act, screen } from 'expo-router/testing-library';

import { createMemoryServer } from '../../support/memory-server/memory-server';
import { pressButton, pressText, typeText } from '../../support/native/interactions';
import { advanceTime, renderApp } from '../../support/native/render-app';
import { buildSection, createGuide, createTip, updatePost } from '../../support/posts';

describe('a tip that another device changed', () => {
  async function renderCachedTip() {
    const server = createMemoryServer();
    const user = await server.createUser();
    const tip = await createTip(user);
    await renderApp(`/posts/${tip.id}`, { server, user });
    return {
      changeOnOtherDevice: (changes: object) => updatePost(user, tip, changes),
      getServerTip: () => user.call('getPost', { params: tip }),
    };
  }

  async function openEditor() {
    await pressButton('More options');
    await pressButton('Edit tip');
  }

  test('opens in the editor with the newer text', async () => {
    const { changeOnOtherDevice } = await renderCachedTip();
    await changeOnOtherDevice({ body: 'Closed on Mondays.' });

    await openEditor();

    expect(screen.getByLabelText('Your tip')).toHaveDisplayValue('Closed on Mondays.');
  });

  test('stays private when an older draft of its text is saved', async () => {
    const { changeOnOtherDevice, getServerTip } = await renderCachedTip();
    await openEditor();
    await typeText('Your tip', 'Go at six.');
    await pressButton('Close');
    await changeOnOtherDevice({ visibility: 'private' });

    await openEditor();
    await pressButton('Save changes');

    expect(await getServerTip()).toMatchObject({ body: 'Go at six.', visibility: 'private' });
  });

  test('keeps a change made while the editor was open', async () => {
    const { changeOnOtherDevice, getServerTip } = await renderCachedTip();
    await openEditor();
    await changeOnOtherDevice({ budgetBand: 3 });

    await typeText('Your tip', 'Go at six.');
    await pressButton('Save changes');

    expect(await getServerTip()).toMatchObject({ body: 'Go at six.', budgetBand: 3 });
  });
});

test('saving a profile keeps the bio that another device wrote', async () => {
  const { user } = await renderApp('/edit-profile');
  await user.call('updateAccount', { body: { bio: 'Ask me about ferries.' } });

  await typeText('Name', 'Samira Lee');
  await pressButton('Save changes');

  expect(await user.call('getAccount')).toMatchObject({
    displayName: 'Samira Lee',
    bio: 'Ask me about ferries.',
  });
});

describe('Start over', () => {
  async function pressStartOver() {
    const { device } = await renderApp('/tips/new');
    await typeText('Your tip', 'Go at six.');
    await renderApp('/tips/new', { device });
    await pressButton('Start over');
    return device;
  }

  test('asks before it discards a restored draft', async () => {
    await pressStartOver();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Your tip')).toHaveDisplayValue('Go at six.');
  });

  test('deletes the stored draft', async () => {
    const device = await pressStartOver();
    await pressButton('Discard');
    await renderApp('/tips/new', { device });
    expect(screen.getByLabelText('Your tip')).toHaveDisplayValue('');
  });
});

// A suspended browser tab misses the sign-out in another tab, and sees only the next account.
test('an open form is emptied when one account directly replaces another', async () => {
  const { server, actions } = await renderApp('/tips/new');
  await typeText('Your tip', 'The door code is 4711.');
  const { email } = await server.createUser();

  await actions.requestCode(email);
  await act(() => actions.verifyCode(email, server.getSignInCode(email)));
  await advanceTime();

  expect(screen.getByLabelText('Your tip')).toHaveDisplayValue('');
});

describe('a draft guide', () => {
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

  test('a section with photos, which the server deletes permanently, is removed only on confirmation', async () => {
    const listSavedSections = await pressRemoveSection({ hasPhoto: true });
    expect(await listSavedSections()).toHaveLength(1);

    await pressButton('Delete section');

    expect(await listSavedSections()).toEqual([]);
    expect(screen.queryByText('Undo')).toBeNull();
  });
});
