import type { ReactNode } from 'react';

import { PostLoader } from '@/components/post/post-loader';
import { TipComposerScreen } from '@/features/tips/tip-composer-screen';

export default function EditTipRoute(): ReactNode {
  return (
    <PostLoader type="tip" ownOnly>
      {(tip) => <TipComposerScreen tip={tip} />}
    </PostLoader>
  );
}
