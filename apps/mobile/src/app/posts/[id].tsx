import type { PostDetail } from '@wayword/contract/post';
import type { ReactNode } from 'react';

import { PostLoader } from '@/components/post/post-loader';
import { AskDetailScreen } from '@/features/asks/detail/ask-detail-screen';
import { GuideDetailScreen } from '@/features/guides/guide-detail-screen';
import { TipDetailScreen } from '@/features/tips/tip-detail-screen';

function renderPost(post: PostDetail): ReactNode {
  if (post.type === 'ask') return <AskDetailScreen ask={post} />;
  if (post.type === 'guide') return <GuideDetailScreen guide={post} />;
  return <TipDetailScreen tip={post} />;
}

export default function PostRoute(): ReactNode {
  return <PostLoader>{renderPost}</PostLoader>;
}
