import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import fieldLimits from '../../api/generated/fieldLimits.json';
import {IconButton, useSnackbar} from '../../components';
import {useFormDraft} from '../../sync/useFormDraft';
import {useWrite} from '../../sync/useWrite';
import {createStyles, useTheme} from '../../theme/theme';
import {useAsyncAction} from '../../utilities/useAsyncAction';

/** An unsent comment stays in the field when the user leaves the order and returns. */
export function CommentComposer({orderId}) {
  const {t} = useTranslation('orders');
  const styles = useStyles();
  const {colors} = useTheme();
  const {showError} = useSnackbar();
  const runAction = useAsyncAction(showError);
  const write = useWrite();
  const form = useForm({defaultValues: {body: ''}});
  const draft = useFormDraft({key: `comment:${orderId}`, form, record: null});
  const {field} = useController({control: form.control, name: 'body'});
  const isEmpty = field.value.trim() === '';

  async function addComment({body}) {
    await write((batch) => batch.append('comment', {payload: {orderId, body: body.trim()}}));
    form.reset({body: ''});
    draft.discard();
  }

  return (
    <View style={styles.composer}>
      <TextInput
        aria-label={t('timeline.writeComment')}
        placeholder={t('timeline.writeComment')}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        value={field.value}
        onChangeText={field.onChange}
        maxLength={fieldLimits.CommentInput.body.maxLength}
        multiline
        style={styles.input}
      />
      <IconButton
        icon="send"
        label={t('timeline.sendComment')}
        color={isEmpty ? 'secondaryText' : 'primary'}
        isDisabled={isEmpty || form.formState.isSubmitting}
        onPress={() => runAction(form.handleSubmit(addComment))}
      />
    </View>
  );
}

const useStyles = createStyles(({colors, radii, typography}) => ({
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    margin: 12,
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: 44,
    maxHeight: 160,
    paddingLeft: 14,
    paddingTop: 12,
    paddingBottom: 12,
    color: colors.text,
  },
}));
