import { nanoid } from '@reduxjs/toolkit';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { FormSheet } from '@/components/ui/FormSheet';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { TextField } from '@/components/ui/TextField';
import {
  MAX_PRESET_NAME_LENGTH,
  PRESET_NAME_ERRORS,
  presetNameSchema,
  type DirectionOverlay,
  type DirectionPreset,
} from '@/domain/direction';
import { isOneOf } from '@/domain/isOneOf';
import { useAppDispatch } from '@/hooks/storeHooks';
import { showNotice } from '@/store/noticeSlice';
import { deletePreset, savePreset } from '@/store/presetsSlice';

import { PresetList } from './PresetList';

const FORM_SCHEMA = object({ name: presetNameSchema });

/** All steps share one `FormSheet`, because iOS cannot present a modal while another is dismissing. */
type Step = { kind: 'list' } | { kind: 'save' | 'rename' | 'delete'; preset: DirectionPreset };

interface PresetSheetProps {
  /** `null` while the map has no origin or no direction. */
  currentOverlay: DirectionOverlay | null;
  onOpen(preset: DirectionPreset): void;
  onClose(): void;
}

export function PresetSheet({ currentOverlay, onOpen, onClose }: PresetSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<Step>({ kind: 'list' });
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  const form = useFormik({
    initialValues: { name: '' },
    validationSchema: FORM_SCHEMA,
    onSubmit: async ({ name }) => {
      if (step.kind === 'list') return;
      const result = await dispatch(savePreset({ ...step.preset, name: name.trim() }));
      if (savePreset.rejected.match(result)) return setHasWriteFailed(true);
      if (step.kind === 'rename') return showStep({ kind: 'list' });
      dispatch(showNotice('presetSaved'));
      onClose();
    },
  });
  const nameError =
    form.submitCount > 0 && isOneOf(PRESET_NAME_ERRORS, form.errors.name) ? form.errors.name : null;

  function showStep(nextStep: Step) {
    form.resetForm({ values: { name: nextStep.kind === 'list' ? '' : nextStep.preset.name } });
    setHasWriteFailed(false);
    setStep(nextStep);
  }
  const showList = () => showStep({ kind: 'list' });

  const confirmDeletion = async ({ id }: DirectionPreset) => {
    if (deletePreset.rejected.match(await dispatch(deletePreset(id)))) setHasWriteFailed(true);
    else showList();
  };
  const errorMessage = hasWriteFailed ? t('notice.saveFailed') : null;

  if (step.kind === 'list') {
    return (
      <FormSheet title={t('map.presets.title')} onClose={onClose}>
        <PresetList
          canSave={currentOverlay !== null}
          // The id is fixed here, so that a double tap on Save writes one row.
          onSave={() =>
            currentOverlay &&
            showStep({ kind: 'save', preset: { ...currentOverlay, id: nanoid(), name: '' } })
          }
          onOpen={onOpen}
          onRename={(preset) => showStep({ kind: 'rename', preset })}
          onDelete={(preset) => showStep({ kind: 'delete', preset })}
        />
      </FormSheet>
    );
  }
  if (step.kind === 'delete') {
    return (
      <FormSheet title={t('map.presets.deleteQuestion')} onClose={showList}>
        <AppText color="textMuted">{step.preset.name}</AppText>
        {errorMessage && <InlineMessage kind="error">{errorMessage}</InlineMessage>}
        <Button
          appearance="destructive"
          label={t('common.delete')}
          onPress={() => confirmDeletion(step.preset)}
        />
        <Button appearance="secondary" label={t('common.cancel')} onPress={showList} />
      </FormSheet>
    );
  }
  return (
    <FormSheet
      title={t(step.kind === 'save' ? 'map.presets.saveCurrent' : 'map.presets.renameTitle')}
      errorMessage={errorMessage}
      submitButton={<Button label={t('common.save')} onPress={form.submitForm} />}
      hasUnsavedText={form.dirty}
      onClose={form.dirty ? onClose : showList}
    >
      <FieldGroup label={t('map.presets.name')}>
        <TextField
          autoFocus
          label={t('map.presets.name')}
          placeholder={t('map.presets.namePlaceholder')}
          value={form.values.name}
          isInvalid={nameError !== null}
          returnKeyType="done"
          onChangeText={form.handleChange('name')}
          onSubmitEditing={form.submitForm}
        />
        {nameError && (
          <InlineMessage kind="error">
            {t(`map.presets.errors.${nameError}`, { maxLength: MAX_PRESET_NAME_LENGTH })}
          </InlineMessage>
        )}
      </FieldGroup>
    </FormSheet>
  );
}
