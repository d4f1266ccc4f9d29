import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { MessageScreen } from '@/components/ui/screen';

type Props = {
  title: string;
  message: string;
  action: string;
  onPress: () => void;
  children?: ReactNode;
};

export function ProblemScreen({ title, message, action, onPress, children }: Props) {
  return (
    <MessageScreen>
      <EmptyState level={1} icon="alert-circle" title={title} message={message}>
        <Button label={action} onPress={onPress} />
        {children}
      </EmptyState>
    </MessageScreen>
  );
}
