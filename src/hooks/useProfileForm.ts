import { useFormik } from 'formik';
import { useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import {
  clearProfileFields,
  createProfile,
  createProfileSchema,
  getProfileFormValues,
  PROFILE_FIELDS,
  type ProfileField,
  type ProfileFormValues,
} from '@/domain/profile';
import { findMunicipalityByPostalCode } from '@/services/municipalities';
import { saveProfile, selectProfile } from '@/store/profileSlice';

import { useAppDispatch, useAppSelector } from './storeHooks';
import { useSingleFlight } from './useSingleFlight';
import { useToday } from './useToday';

export type ProfileForm = ReturnType<typeof useProfileForm>;

/** The profile's Formik state. A failed save keeps the typed values and sets `hasSaveFailed`. */
export function useProfileForm({ onSaved }: { onSaved?(): void } = {}) {
  const dispatch = useAppDispatch();
  const previousProfile = useAppSelector(selectProfile);
  const today = useToday();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const inputsRef = useRef(new Map<ProfileField, TextInput | null>());

  const validationSchema = useMemo(
    () => createProfileSchema({ today, findMunicipality: findMunicipalityByPostalCode }),
    [today],
  );

  const saveValues = async (values: ProfileFormValues) => {
    const profile = createProfile(values, {
      previousProfile,
      findMunicipality: findMunicipalityByPostalCode,
    });
    const isSaved = saveProfile.fulfilled.match(await dispatch(saveProfile(profile)));
    setHasSaveFailed(!isSaved);
    if (isSaved) onSaved?.();
  };

  const formik = useFormik<ProfileFormValues>({
    initialValues: getProfileFormValues(previousProfile),
    enableReinitialize: true,
    validationSchema,
    onSubmit: saveValues,
  });

  const registerInput = (field: ProfileField, input: TextInput | null) => {
    inputsRef.current.set(field, input);
  };
  const focusField = (field: ProfileField) => inputsRef.current.get(field)?.focus();

  const findInvalidFields = async () => {
    const errors = await formik.validateForm();
    return PROFILE_FIELDS.filter((field) => errors[field] !== undefined);
  };

  /** Focuses the first invalid field, whose error may have scrolled out of view. */
  const submitForm = useSingleFlight(async () => {
    const [invalidField] = await findInvalidFields();
    if (invalidField) focusField(invalidField);
    await formik.submitForm();
  });

  const submitValidFields = async () =>
    saveValues(clearProfileFields(formik.values, await findInvalidFields()));

  return {
    ...formik,
    hasSaveFailed,
    registerInput,
    focusField,
    findInvalidFields,
    submitForm,
    submitValidFields,
  };
}
