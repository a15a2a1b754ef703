import { useFormik } from 'formik';
import { useMemo, useState } from 'react';

import {
  createProfile,
  createProfileSchema,
  getProfileFormValues,
  type Profile,
  type ProfileFormValues,
} from '@/domain/profile';
import { findMunicipalityByPostalCode } from '@/services/municipalities';
import { saveProfile, selectProfile } from '@/store/profileSlice';

import { useAppDispatch, useAppSelector } from './storeHooks';
import { useToday } from './useToday';

export type ProfileForm = ReturnType<typeof useProfileForm>;

/** The profile's Formik state. A failed save keeps the typed values and sets `hasSaveFailed`. */
export function useProfileForm({ onSaved }: { onSaved?(): void } = {}) {
  const dispatch = useAppDispatch();
  const previousProfile = useAppSelector(selectProfile);
  const today = useToday();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const validationSchema = useMemo(
    () => createProfileSchema({ today, findMunicipality: findMunicipalityByPostalCode }),
    [today],
  );

  const submitProfile = async (profile: Profile) => {
    const isSaved = saveProfile.fulfilled.match(await dispatch(saveProfile(profile)));
    setHasSaveFailed(!isSaved);
    if (isSaved) onSaved?.();
  };

  const formik = useFormik<ProfileFormValues>({
    initialValues: getProfileFormValues(previousProfile),
    enableReinitialize: true,
    validationSchema,
    onSubmit: (values) =>
      submitProfile(
        createProfile(values, { previousProfile, findMunicipality: findMunicipalityByPostalCode }),
      ),
  });

  return { ...formik, hasSaveFailed, submitProfile };
}
