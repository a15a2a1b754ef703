import { nanoid } from '@reduxjs/toolkit';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Sheet } from '@/components/ui/Sheet';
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

/** All steps share one `Sheet`, because iOS cannot present a modal while another is dismissing. */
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
  const [isDiscarding, setIsDiscarding] = useState(false);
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
    setIsDiscarding(false);
    setStep(nextStep);
  }
  const showList = () => showStep({ kind: 'list' });

  const confirmDeletion = async ({ id }: DirectionPreset) => {
    if (deletePreset.rejected.match(await dispatch(deletePreset(id)))) setHasWriteFailed(true);
    else showList();
  };
  const writeFailure = hasWriteFailed && <InlineMessage kind="error">{t('notice.saveFailed')}</InlineMessage>;

  if (step.kind === 'list') {
    return (
      <Sheet title={t('map.presets.title')} onClose={onClose}>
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
      </Sheet>
    );
  }
  if (step.kind === 'delete') {
    return (
      <Sheet title={t('map.presets.deleteQuestion')} onClose={showList}>
        <AppText color="textMuted">{step.preset.name}</AppText>
        {writeFailure}
        <Button
          appearance="destructive"
          label={t('common.delete')}
          onPress={() => confirmDeletion(step.preset)}
        />
        <Button appearance="secondary" label={t('common.cancel')} onPress={showList} />
      </Sheet>
    );
  }
  if (isDiscarding) {
    return (
      <Sheet title={t('common.discard.title')} onClose={() => setIsDiscarding(false)}>
        <AppText color="textMuted">{t('common.discard.message')}</AppText>
        <Button appearance="destructive" label={t('common.discard.confirm')} onPress={showList} />
        <Button appearance="secondary" label={t('common.cancel')} onPress={() => setIsDiscarding(false)} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t(step.kind === 'save' ? 'map.presets.saveCurrent' : 'map.presets.renameTitle')}
      onClose={form.dirty ? () => setIsDiscarding(true) : showList}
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
      {writeFailure}
      <Button label={t('common.save')} onPress={form.submitForm} />
    </Sheet>
  );
}
