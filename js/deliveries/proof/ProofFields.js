import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import fieldLimits from '../../api/generated/fieldLimits.json';
import {listMeasurementSides} from '../../catalog/bodyRegions';
import {useCatalogItem} from '../../catalog/catalogQueries';
import {FormField, FormTextField, Pills} from '../../components';
import {BillingSection} from '../../orders/billing/BillingSection';
import {SIGNERS} from './completionSchema';
import {SignaturePad} from './SignaturePad';

const LIMITS = fieldLimits.ProofOfDelivery;

function ProofTextField({name, ...fieldProps}) {
  const {t} = useTranslation('deliveries');
  return (
    <FormTextField
      name={name}
      label={t(`proof.${name}`)}
      maxLength={LIMITS[name].maxLength}
      autoCapitalize="words"
      autoComplete="off"
      {...fieldProps}
    />
  );
}

export function ProofFields({form, order}) {
  const {t} = useTranslation('deliveries');
  const {control} = form;
  const signer = useWatch({control, name: 'signer'});
  const {data: catalogItem} = useCatalogItem(order.catalogItemId);

  /** A signature attests one signer and one list of items, so a change to either clears it. */
  function changeSignedField(onChange, value) {
    onChange(value);
    form.setValue('signaturePath', '');
  }

  return (
    <>
      <FormField
        control={control}
        name="signer"
        render={({value, onChange}) => (
          <Pills
            label={t('proof.signer')}
            options={SIGNERS.map((option) => ({value: option, label: t(`proof.signers.${option}`)}))}
            value={value}
            onChange={(option) => option !== value && changeSignedField(onChange, option)}
          />
        )}
      />
      {signer === 'designee' && (
        <>
          <ProofTextField
            control={control}
            name="signerName"
            hint={t('proof.designeeHint')}
            next="signerRelationship"
          />
          <ProofTextField control={control} name="signerRelationship" next="address" />
        </>
      )}
      {signer !== 'none' && (
        <>
          <ProofTextField control={control} name="address" />
          <FormField
            control={control}
            name="items"
            render={({value, onChange}) => (
              <BillingSection
                lines={value}
                onChange={(lines) => changeSignedField(onChange, lines)}
                suggestions={catalogItem?.billingCodes ?? []}
                sides={listMeasurementSides(order.snapshot.bodyRegion, order.side)}
              />
            )}
          />
          <FormField control={control} name="signaturePath" render={(field) => <SignaturePad {...field} />} />
        </>
      )}
    </>
  );
}
