import isEqual from 'lodash/isEqual';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import fieldLimits from '../../api/generated/fieldLimits.json';
import {resolveOptionValues} from '../../catalog/deviceOptions';
import {IconButton, Pills, useDialogs, useSnackbar} from '../../components';
import {useWrite} from '../../sync/useWrite';
import {usePresets} from './usePresets';

/** Returns the device's presets, and the one whose options equal the form's. */
function usePresetSelection(editor) {
  const presets = usePresets(editor.catalogItem.id);
  useWatch({control: editor.form.control, name: 'options'});
  const options = editor.getStoredOptions();
  const selectedPreset = presets.find((preset) =>
    isEqual(resolveOptionValues(editor.catalogItem, editor.side, preset.options), options),
  );
  return {presets, selectedPreset};
}

export function PresetPills({editor}) {
  const {t} = useTranslation('orders');
  const {presets, selectedPreset} = usePresetSelection(editor);
  if (presets.length === 0) {
    return null;
  }
  return (
    <Pills
      label={t('presets.title')}
      options={presets.map(({id, name}) => ({value: id, label: name, icon: 'star'}))}
      value={selectedPreset?.id}
      onChange={(presetId) => editor.changeOptions(presets.find(({id}) => id === presetId).options)}
    />
  );
}

/** Saves the form's options as a preset. When they already are one, it offers to remove that preset. */
export function PresetStarButton({editor}) {
  const {t} = useTranslation('orders');
  const {confirm, promptText} = useDialogs();
  const {showSnackbar, showError} = useSnackbar();
  const write = useWrite();
  const {selectedPreset} = usePresetSelection(editor);

  async function savePreset() {
    const name = await promptText({
      title: t('presets.save'),
      message: t('presets.saveMessage', {deviceName: editor.catalogItem.name}),
      label: t('presets.name'),
      confirmLabel: t('presets.confirmSave'),
      maxLength: fieldLimits.PresetInput.name.maxLength,
    });
    if (name) {
      const payload = {catalogItemId: editor.catalogItem.id, name, options: editor.getStoredOptions()};
      await write((batch) => batch.save('preset', {base: null, payload}));
      showSnackbar(t('presets.saved', {name}));
    }
  }

  async function removePreset() {
    const isConfirmed = await confirm({
      title: t('presets.removeTitle', {name: selectedPreset.name}),
      message: t('presets.removeMessage'),
      confirmLabel: t('presets.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write((batch) => batch.remove('preset', selectedPreset));
    }
  }

  return selectedPreset ? (
    <IconButton
      icon="star"
      color="primary"
      label={t('presets.remove')}
      onPress={() => removePreset().catch(showError)}
    />
  ) : (
    <IconButton
      icon="star-outline"
      label={t('presets.save')}
      onPress={() => editor.form.handleSubmit(savePreset)().catch(showError)}
    />
  );
}
