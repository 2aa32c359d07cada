import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@/components/common/FormFields';
import { endpoints } from '@/domain/api';

const nameSchema = endpoints.updateProfile.body.pick({ displayName: true }).required();

export function useNameForm(displayName: string) {
  return useForm({ resolver: zodResolver(nameSchema), defaultValues: { displayName } });
}

export function NameField({ form, onSubmit }: { form: ReturnType<typeof useNameForm>; onSubmit: () => void }) {
  return (
    <FormTextField
      form={form}
      name="displayName"
      label="Your name"
      autoFocus
      autoComplete="name"
      autoCapitalize="words"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
