import type { Post } from '@wayword/contract/post';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';

import { OwnAskMenu } from './own-ask-menu';

type OwnAskHeaderProps = { ask: Post; hasAnswers: boolean; onShare: () => void };

export function OwnAskHeader({ ask, hasAnswers, onShare }: OwnAskHeaderProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <Header
        title="Your ask"
        actions={
          <>
            <IconButton icon={Share} label="Share your ask" onPress={onShare} />
            <IconButton icon={Ellipsis} label="Ask options" onPress={() => setIsMenuOpen(true)} />
          </>
        }
      />
      <OwnAskMenu
        ask={ask}
        hasAnswers={hasAnswers}
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
