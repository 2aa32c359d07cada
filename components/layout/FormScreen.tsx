import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import type { ButtonProps } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/Notice';
import { useIsWide } from '@/components/common/useIsWide';

import { DiscardGuard } from './DiscardGuard';
import { FooterButtons } from './FooterButtons';
import { useAppNavigation } from './navigation';
import { Screen, type ScreenProps } from './Screen';

type FormScreenProps<Values extends FieldValues, Output> = Omit<ScreenProps, 'footer' | 'isFixed' | 'isNarrow'> & {
  form: UseFormReturn<Values, unknown, Output>;
  submitButton: ButtonProps | false;
  /** Defaults to Cancel in the wide layout, which has no back button. */
  secondaryButton?: ButtonProps | false;
  /** Defaults to the form's `isDirty`. */
  hasUnsavedChanges?: boolean;
  /** Displayed above the buttons. Defaults to the form's `root` error. */
  errorMessage?: string | null;
  note?: string;
};

/** Asks before unsaved input is lost. Navigation from inside the form's submit handler is not intercepted. */
export function FormScreen<Values extends FieldValues, Output>(props: FormScreenProps<Values, Output>) {
  const { form, submitButton, secondaryButton, hasUnsavedChanges, errorMessage, note, ...screenProps } = props;
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const secondary = secondaryButton || (isWide && { label: 'Cancel', onPress: navigation.goBack });

  const footer = (
    <>
      <ErrorNotice message={errorMessage ?? errors.root?.message} />
      <FooterButtons
        note={note}
        primary={submitButton && { isLoading: isSubmitting, ...submitButton }}
        secondary={secondary && { isDisabled: isSubmitting, ...secondary }}
      />
    </>
  );

  return (
    <>
      <Screen {...screenProps} isNarrow footer={(submitButton || secondaryButton) && footer} />
      <DiscardGuard isActive={(hasUnsavedChanges ?? isDirty) && !isSubmitting} />
    </>
  );
}
