import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen } from '../../components/forms/FormScreen';
import { useCurrentUser } from '../../stores/useCurrentUser';
import { displayNameSchema } from '../auth/accountSchemas';
import { DisplayNameField } from '../auth/DisplayNameField';
import { useUpdateUser } from './useUpdateUser';

const nameSchema = z.object({ displayName: displayNameSchema });

export function EditNameScreen(): ReactNode {
  const { displayName } = useCurrentUser();
  const updateUser = useUpdateUser();
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { displayName } });

  return (
    <FormScreen title="Your name" form={form} submitLabel="Save name" onSubmit={updateUser}>
      <DisplayNameField control={form.control} name="displayName" label="Name" autoFocus />
    </FormScreen>
  );
}
