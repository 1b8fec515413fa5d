import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { Notice } from '../../components/Notice';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { listRecords } from '../../storage/recordQueries';
import { useDatabase } from '../../storage/useDatabase';
import { useIsOnline } from '../../sync/DataContext';
import { useSaveRecords } from '../../sync/useSaveRecords';
import { emailSchema } from '../auth/accountSchemas';
import { EmailField } from '../auth/EmailField';
import { ROLE_DESCRIPTIONS, ROLE_OPTIONS, ROLES } from './roleLabels';

const invitationSchema = z.object({ inviteEmail: emailSchema, role: z.enum(ROLES) });
type InvitationValues = z.output<typeof invitationSchema>;

export function InviteMemberScreen({ route }: ScreenProps<'InviteMember'>): ReactNode {
  const { farmId } = route.params;
  const { ids } = useServices();
  const database = useDatabase();
  const saveRecords = useSaveRecords();
  const isOnline = useIsOnline();
  const form = useForm<InvitationValues>({
    resolver: zodResolver(invitationSchema),
    defaultValues: { inviteEmail: '', role: 'agronomist' },
  });
  const selectedRole = useWatch({ control: form.control, name: 'role' });

  async function inviteMember({ inviteEmail, role }: InvitationValues): Promise<boolean> {
    const memberships = await listRecords(database, 'membership', { farmId });
    if (memberships.some((membership) => membership.inviteEmail === inviteEmail)) {
      form.setError('inviteEmail', { message: 'This person is already a member or invited' });
      return false;
    }
    await saveRecords('membership', [
      {
        id: ids.createId(),
        farmId,
        inviteEmail,
        role,
        status: 'pending',
        userId: null,
        displayName: null,
        permissions: [],
        createdAt: new Date().toISOString(),
      },
    ]);
    return true;
  }

  return (
    <FormScreen title="Invite a member" form={form} submitLabel="Send invitation" onSubmit={inviteMember}>
      <EmailField
        control={form.control}
        name="inviteEmail"
        label="Email"
        hint="They get an email, and join by accepting it in RowRose."
        autoComplete="off"
        autoFocus
      />
      <ChoiceField control={form.control} name="role" label="Role" options={ROLE_OPTIONS} />
      <Notice tone="info" message={ROLE_DESCRIPTIONS[selectedRole]} />
      {!isOnline && (
        <Notice tone="medium" glyph="wifi-off" message="The invitation goes out when you are back online." />
      )}
    </FormScreen>
  );
}
