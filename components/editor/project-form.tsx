import { useRef, useState } from 'react';

import { TextButton } from '@/components/ui/button';
import { goBack, StackScreen } from '@/components/ui/screen';
import type { KnownName } from '@/libs/suggestions';

import { FormBody } from './form-body';
import type { FormSource } from './form-state';
import { SaveProblem } from './save-problem';
import { useDiscardGuard } from './use-discard-guard';
import type { ErrorRevealer } from './use-error-reveal';
import { useLeaveWhenSaved } from './use-leave-when-saved';
import { useProjectForm } from './use-project-form';

type Props = FormSource & { clients: KnownName[]; categories: KnownName[] };

export function ProjectForm({ clients, categories, ...source }: Props) {
  const { project } = source;
  const editing = useProjectForm(source);
  const [opensBlank] = useState(!project && !editing.hasChanges);
  const body = useRef<ErrorRevealer>(null);
  const save = () => void editing.save((errors) => body.current?.reveal(errors));
  useDiscardGuard(editing);
  useLeaveWhenSaved(editing.savedId, !project);

  return (
    <StackScreen
      title={project ? 'Edit project' : 'New project'}
      leading={<TextButton label="Cancel" onPress={goBack} />}
      action={<TextButton label="Save" isBold onPress={save} />}
    >
      <SaveProblem project={project} failure={editing.failure} onMended={editing.clearFailure} />
      <FormBody
        ref={body}
        form={editing.form}
        clients={clients}
        categories={categories}
        opensBlank={opensBlank}
      />
    </StackScreen>
  );
}
