import { expect } from '@playwright/test';

import type { TestUser } from '../../support/users';

/** Waits until the server has a post by `author` with `status`, and returns it whole. */
export async function waitForOwnPost(author: TestUser, status: 'draft' | 'published') {
  async function findPost() {
    const { items } = await author.call('listUserPosts', { params: { id: author.id } });
    return items.find((post) => post.status === status);
  }

  await expect.poll(findPost).toBeDefined();
  return author.call('getPost', { params: { id: (await findPost())!.id } });
}
